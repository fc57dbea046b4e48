import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useIsScreenActive } from './useIsScreenActive';

/** Where the top of the phone points, in whole degrees. Null without a reliable compass. */
export function useHeading(): number | null {
  const { watchHeading } = useServices();
  const isActive = useIsScreenActive();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return;
    return watchHeading((degrees) =>
      setHeadingDegrees(degrees === null ? null : Math.round(degrees)),
    );
  }, [isActive, watchHeading]);

  return headingDegrees;
}
