import { useMutation } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import type { InvitationResponse } from '@/lib/api/generated';
import {
  createInvitationMutation,
  listInvitationsQueryKey,
  revokeInvitationMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { formatShortDate } from '@/lib/format/dates';

import { shareInvitation } from './share-invitation';

type InvitationRowProps = { invitation: InvitationResponse };

export function InvitationRow({
  invitation: { id, email, role, expiresAt, url },
}: InvitationRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const meta = { invalidates: [listInvitationsQueryKey()] };
  const renewal = useMutation({
    ...createInvitationMutation(),
    meta,
    onSuccess: () => showToast(t('team.invitations.renewed')),
  });
  const revocation = useMutation({ ...revokeInvitationMutation(), meta });
  const isExpired = isPast(expiresAt);
  const validity = isExpired
    ? t('team.invitations.expired')
    : t('team.invitations.validUntil', { date: formatShortDate(expiresAt) });

  async function confirmRevocation() {
    const question = t('team.invitations.revocation', { returnObjects: true });
    if (await confirmAction({ ...question, icon: 'link-off', isDestructive: true })) {
      revocation.mutate({ path: { invitation_id: id } });
    }
  }

  const actions: SheetAction[] = [
    {
      icon: 'email-sync-outline',
      title: t('team.invitations.renew'),
      subtitle: t('team.invitations.renewHint'),
      onPress: () => renewal.mutate({ body: { email, role } }),
    },
    {
      icon: 'link-off',
      title: t('team.invitations.revocation.confirmLabel'),
      isDestructive: true,
      onPress: confirmRevocation,
    },
  ];
  if (url && !isExpired) {
    actions.unshift({
      icon: 'share-variant-outline',
      title: t('team.invitations.share'),
      onPress: () => shareInvitation(url),
    });
  }

  return (
    <>
      <SettingsRow
        icon="email-outline"
        tone={isExpired ? 'error' : 'warning'}
        title={email}
        subtitle={`${t(`common.roles.${role}`)} · ${validity}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={email}
        actions={actions}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
