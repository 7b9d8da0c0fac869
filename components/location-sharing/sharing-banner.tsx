import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { ButtonProps } from '@/components/ui/button';
import { openSystemSettings } from '@/lib/feedback/system-settings';

import { useSharingStatus } from './use-sharing-status';

const STATE_APPEARANCES = {
  active: { tone: 'success', icon: 'map-marker-radius' },
  paused: { tone: 'primary', icon: 'clock-outline' },
  off: { tone: 'neutral', icon: 'map-marker-off-outline' },
  blocked: { tone: 'warning', icon: 'map-marker-alert-outline' },
} as const;

type SharingBannerProps = { action?: ButtonProps; style?: StyleProp<ViewStyle> };

/** The user's own status. Without the permission, a settings link replaces `action`. */
export function SharingBanner({ action, style }: SharingBannerProps) {
  const { t } = useTranslation();
  const status = useSharingStatus();
  if (!status) return null;
  const settingsAction = { label: t('common.openSettings'), onPress: openSystemSettings };

  return (
    <Banner
      {...STATE_APPEARANCES[status.state]}
      title={t(`sharing.status.${status.state}`)}
      message={status.detail}
      action={status.state === 'blocked' ? settingsAction : action}
      style={style}
    />
  );
}
