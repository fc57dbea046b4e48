import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { requestLocationPermission, watchPosition, type WatchStatus } from '@/device/positionWatch';
import { getFixQuality, type PositionFix } from '@/domain/field/positionFix';
import { SECOND_MS } from '@/domain/time/clock';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { useIsScreenActive } from './useIsScreenActive';

const STALENESS_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export type PositionWatch = ReturnType<typeof usePositionWatch>;

/** Follows the position only while the screen is active. Fixes stay in memory. */
export function usePositionWatch() {
  const { clock } = useServices();
  const isActive = useIsScreenActive();
  const currentTimeMs = useCurrentTime(STALENESS_CHECK_INTERVAL_MS);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [status, setStatus] = useState<WatchStatus>('watching');
  const [attemptCount, setAttemptCount] = useState(0);

  // Separate from the watch: Android's permission dialog backgrounds the app, so asking on every
  // foreground would loop.
  const restartWatch = useCallback(() => {
    void requestLocationPermission().then(() => setAttemptCount((count) => count + 1));
  }, []);
  useEffect(restartWatch, [restartWatch]);

  useEffect(() => {
    if (!isActive || attemptCount === 0) return;
    return watchPosition(clock, { onFix: setFix, onStatus: setStatus });
  }, [isActive, attemptCount, clock]);

  return { status, fix, quality: fix && getFixQuality(fix, currentTimeMs), restartWatch };
}
