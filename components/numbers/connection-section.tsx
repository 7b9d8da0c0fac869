import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import {
  listNumbersQueryKey,
  unlinkNumberMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';

import { CredentialSheet } from './credential-sheet';

type ConnectionSectionProps = { numberId: string };

export function ConnectionSection({ numberId }: ConnectionSectionProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unlinking = useMutation({
    ...unlinkNumberMutation(),
    meta: { invalidates: [listNumbersQueryKey()] },
    onSuccess: () => showToast(t('numbers.statuses.unlinked')),
  });

  async function confirmUnlinking() {
    const question = t('numbers.unlinking', { returnObjects: true });
    if (await confirmAction({ ...question, icon: 'link-off', isDestructive: true })) {
      unlinking.mutate({ path: { number_id: numberId } });
    }
  }

  return (
    <Section title={t('numbers.connection')}>
      <RowGroup>
        <SettingsRow
          icon="key-outline"
          tone="neutral"
          title={t('numbers.replaceToken')}
          onPress={() => setIsSheetVisible(true)}
        />
        <SettingsRow
          icon="link-off"
          title={t('numbers.unlink')}
          isDestructive
          isDisabled={unlinking.isPending}
          onPress={confirmUnlinking}
        />
      </RowGroup>
      <CredentialSheet
        numberId={numberId}
        credential="accessToken"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
