import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import type { ActiveCall } from '@/lib/calls/call-store';
import { formatDuration } from '@/lib/format/dates';

const TIMER_INTERVAL_MS = 500;

/** Return the running timer of `call`, or its state while nobody can talk. */
export function useCallStatus(call: ActiveCall): string {
  const { t } = useTranslation();
  const now = useCurrentTime(TIMER_INTERVAL_MS);
  const { phase, connectedAt = now } = call;

  if (phase !== 'connected') return t(`calls.active.${phase}`);
  if (call.isOnHold) return t('calls.active.onHold');
  if (call.isReconnecting) return t('calls.active.reconnecting');
  return formatDuration(Math.max(now - connectedAt, 0) / 1000);
}
