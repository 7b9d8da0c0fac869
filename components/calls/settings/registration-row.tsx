import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { SipAccountResponse } from '@/lib/api/generated';

const STATUS_TONES = {
  missing: 'neutral',
  pending: 'warning',
  registered: 'success',
  failed: 'error',
} as const;

type RegistrationRowProps = { account: SipAccountResponse | null; onPress?: () => void };

export function RegistrationRow({ account, onPress }: RegistrationRowProps) {
  const { t } = useTranslation();
  const status = account?.status ?? 'missing';
  const failureReason = account?.errorCode && t(`telephony.errors.${account.errorCode}`);

  return (
    <SettingsRow
      icon="phone-settings-outline"
      tone={STATUS_TONES[status]}
      title={t('telephony.account.title')}
      subtitle={failureReason ?? account?.domain ?? t('telephony.account.hint')}
      trailing={<Tag label={t(`telephony.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}
