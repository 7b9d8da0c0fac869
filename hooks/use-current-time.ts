import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Return Date.now(), updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
