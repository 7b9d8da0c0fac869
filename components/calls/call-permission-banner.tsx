import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { getCallSettingsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  callPermissionQuery,
  PERMISSION_ICONS,
  requestCallPermission,
} from '@/lib/calls/permissions';

type CallPermissionBannerProps = { style?: StyleProp<ViewStyle> };

/** Renders only if calls are routed to the user while this phone cannot take them. */
export function CallPermissionBanner({ style }: CallPermissionBannerProps) {
  const { t } = useTranslation();
  const { data: permission = 'granted' } = useQuery(callPermissionQuery);
  const isMissing = permission !== 'granted';
  const { data: settings } = useQuery({ ...getCallSettingsOptions(), enabled: isMissing });
  const isRouted = settings?.isReceivingCalls && settings.registeredNumberIds.length > 0;
  if (!isMissing || !isRouted) return null;

  return (
    <Banner
      tone="warning"
      icon={PERMISSION_ICONS[permission]}
      title={t(`calls.permission.${permission}.title`)}
      message={t('calls.permission.banner')}
      action={{ label: t('calls.permission.allow'), onPress: requestCallPermission }}
      style={style}
    />
  );
}
