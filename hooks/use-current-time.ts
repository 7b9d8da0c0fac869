import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/lib/device/app-state';

/** Return Date.now(), updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribeFromForeground = subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromForeground();
    };
  }, [intervalMs]);

  return now;
}
