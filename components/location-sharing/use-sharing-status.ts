import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentTime } from '@/hooks/use-current-time';
import { formatBoundary } from '@/lib/location/formatting';
import { useSharingStore } from '@/lib/location/sharing-store';
import { findActiveWindow, listUpcomingStartTimes } from '@/lib/location/windows';

const STATUS_INTERVAL_MS = 10_000;

type SharingStatus = {
  /** 'paused': the mode has no active window. 'blocked': the permission is missing. */
  state: 'active' | 'paused' | 'off' | 'blocked';
  detail: string;
};

/** Return undefined until the mode has loaded, and while the teamMap flag is off. */
export function useSharingStatus(): SharingStatus | undefined {
  const { t } = useTranslation();
  const now = useCurrentTime(STATUS_INTERVAL_MS);
  const [sharing, isOffPending, isBlockedByPermission] = useSharingStore(
    useShallow(
      (state) => [state.sharing, state.isOffPending, state.isBlockedByPermission] as const,
    ),
  );
  if (!sharing) return undefined;

  const activeWindow = findActiveWindow(sharing.windows, now);
  if (activeWindow) {
    const detail = activeWindow.end
      ? t('sharing.until', { time: formatBoundary(activeWindow.end) })
      : t('sharing.untilSignOut');
    return { state: 'active', detail };
  }
  if (isBlockedByPermission) return { state: 'blocked', detail: t('sharing.permission.hint') };
  if (sharing.mode === 'off') {
    return { state: 'off', detail: t(isOffPending ? 'sharing.offPending' : 'sharing.hints.off') };
  }
  const [startTime] = listUpcomingStartTimes(sharing.windows, now);
  const detail = startTime
    ? t('sharing.resumes', { time: formatBoundary(startTime) })
    : t('sharing.window.none');
  return { state: 'paused', detail };
}
