import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useIsScreenActive } from './useIsScreenActive';

/**
 * Where the top of the phone points, in whole degrees. Null without a reliable compass.
 * The compass does not start without location permission, so set `isEnabled` once there is a fix.
 */
export function useHeading(isEnabled: boolean): number | null {
  const { watchHeading } = useServices();
  const isActive = useIsScreenActive() && isEnabled;
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return;
    const unsubscribe = watchHeading((degrees) =>
      setHeadingDegrees(degrees === null ? null : Math.round(degrees)),
    );
    return () => {
      unsubscribe();
      setHeadingDegrees(null);
    };
  }, [isActive, watchHeading]);

  return headingDegrees;
}
