import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { ContactResponse } from '@/lib/api/generated';
import { eraseContactMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatContactName } from '@/lib/directory/display-names';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { shareContactExport } from '@/lib/privacy/contact-export';

type PrivacySectionProps = { contact: ContactResponse };

/** Renders nothing for an agent. */
export function PrivacySection({ contact }: PrivacySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const dataExport = useMutation({
    mutationFn: () => shareContactExport(contact.id),
    meta: { isErrorHandled: true },
    onError: () => showToast(t('files.exportFailed'), { type: 'error' }),
  });
  const erasure = useMutation({
    ...eraseContactMutation(),
    onSuccess() {
      showToast(t('privacy.erased'));
      navigation.dispatch(StackActions.popToTop());
    },
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      icon: 'account-remove-outline',
      title: t('privacy.question', { name: formatContactName(contact) }),
      message: t('privacy.warning'),
      confirmLabel: t('privacy.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate({ path: { contact_id: contact.id } });
  }

  if (!isAdmin) return null;
  return (
    <Section title={t('privacy.title')}>
      <RowGroup>
        <SettingsRow
          icon="tray-arrow-down"
          tone="neutral"
          title={t('privacy.export')}
          subtitle={t(dataExport.isPending ? 'privacy.exporting' : 'privacy.exportHint')}
          isDisabled={dataExport.isPending}
          onPress={dataExport.mutate}
        />
        <SettingsRow
          icon="account-remove-outline"
          title={t('privacy.erase')}
          isDestructive
          isDisabled={erasure.isPending}
          onPress={confirmErasure}
        />
      </RowGroup>
    </Section>
  );
}
