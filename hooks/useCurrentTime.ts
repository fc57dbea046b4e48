import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { MINUTE_MS } from '@/domain/time/clock';

/** Epoch milliseconds, refreshed every `intervalMs` and on each app state change. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTime());

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return timeMs;
}
