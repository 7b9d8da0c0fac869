import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MemberRequest, UserResponse, UserRole } from '@/lib/api/generated';
import {
  listUsersQueryKey,
  resetMemberTotpMutation,
  updateMemberMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';

const CHANGE_ICONS = {
  promotion: 'shield-account-outline',
  demotion: 'account-outline',
  deactivation: 'account-off-outline',
  mfaReset: 'shield-refresh-outline',
} as const;

export function useMemberActions({ id, name }: UserResponse) {
  const { t } = useTranslation();
  const path = { user_id: id };
  const options = {
    meta: { invalidates: [listUsersQueryKey()] },
    onSuccess: () => showToast(t('common.saved')),
  };
  const update = useMutation({ ...updateMemberMutation(), ...options });
  const totpReset = useMutation({ ...resetMemberTotpMutation(), ...options });
  const updateMember = (body: MemberRequest) => update.mutate({ path, body });

  async function confirmChange(change: keyof typeof CHANGE_ICONS, applyChange: () => void) {
    const isConfirmed = await confirmAction({
      icon: CHANGE_ICONS[change],
      title: t(`team.${change}.title`, { name }),
      message: t(`team.${change}.message`),
      confirmLabel: t(`team.${change}.action`),
      isDestructive: change !== 'promotion',
    });
    if (isConfirmed) applyChange();
  }

  return {
    changeRole: (role: UserRole) =>
      confirmChange(role === 'admin' ? 'promotion' : 'demotion', () => updateMember({ role })),
    deactivateMember: () => confirmChange('deactivation', () => updateMember({ isActive: false })),
    reactivateMember: () => updateMember({ isActive: true }),
    resetMfa: () => confirmChange('mfaReset', () => totpReset.mutate({ path })),
  };
}
