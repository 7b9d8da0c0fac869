import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { isToday } from 'date-fns/isToday';

import { Banner } from '@/components/ui/banner';
import { useSyncStore } from '@/lib/cache/sync-store';
import { formatShortDate, formatTime } from '@/lib/format/dates';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { reconnectSocket } from '@/lib/realtime/connection';

type OfflineBannerProps = { style?: StyleProp<ViewStyle> };

export function OfflineBanner({ style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const syncedAt = useSyncStore((state) => state.syncedAt);
  const queuedCount = useOutboxStore(
    (state) => state.items.filter((item) => !item.errorCode).length,
  );

  function describeCache() {
    if (!syncedAt) return t('common.outdatedContent');
    if (isToday(syncedAt)) return t('inbox.offline.savedAt', { time: formatTime(syncedAt) });
    return t('inbox.offline.savedOn', { date: formatShortDate(syncedAt) });
  }

  const details = [describeCache()];
  if (queuedCount > 0) details.push(t('inbox.offline.queued', { count: queuedCount }));

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline')}
      message={details.join(' · ')}
      action={{ label: t('common.retry'), onPress: reconnectSocket }}
      style={style}
    />
  );
}
