import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ErrorBanner } from '@/components/ui/error-banner';
import type { StoreLoader } from '@/hooks/use-store-loader';
import { useIsOffline } from '@/lib/realtime/connection-store';

import { OfflineBanner } from './offline-banner';

type SyncBannerProps = { loader: StoreLoader; hasContent: boolean; style: StyleProp<ViewStyle> };

/** Says why cached content may be outdated: the socket is down, or its refresh failed. */
export function SyncBanner({ loader, hasContent, style }: SyncBannerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner style={style} />;
  if (!loader.error || !hasContent) return null;
  return (
    <View style={style}>
      <ErrorBanner title={t('common.refreshFailed')} error={loader.error} onRetry={loader.reload} />
    </View>
  );
}
