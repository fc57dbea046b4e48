import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';

/** Removes a session's exports, reports and picked photos when it ends, however it ends. */
export function useTemporaryFileCleanup(): void {
  const { photoFiles } = useServices();
  const isGuest = useSessionStore((session) => session.status === 'guest');

  useEffect(() => {
    // Every launch without a session runs this too, which retries a failed removal.
    if (isGuest) photoFiles.removeTemporaryFiles().catch(() => undefined);
  }, [isGuest, photoFiles]);
}
