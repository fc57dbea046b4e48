import { useEffect, useState } from 'react';

import { useJournalState } from './useJournalState';

interface PhotoUri {
  /** Null while loading, and when the photo is neither on this device nor downloadable. */
  uri: string | null;
  isLoading: boolean;
}

/** A displayable URI for one of an entry's `photoPaths`. A downloaded photo is kept offline. */
export function usePhotoUri(path: string | undefined): PhotoUri {
  const journal = useJournalState((state) => state.journal);
  const pullCount = useJournalState((state) => state.pullCount);
  const [result, setResult] = useState<{ path: string; uri: string | null }>();
  const currentResult = journal && result?.path === path ? result : undefined;
  const uri = currentResult?.uri ?? null;

  // `pullCount` is a dependency so that a failed download is retried after each successful pull.
  useEffect(() => {
    if (!journal || !path || uri) return;
    const controller = new AbortController();
    void journal
      .loadPhotoUri(path, controller.signal)
      .catch(() => null)
      .then((loadedUri) => {
        if (!controller.signal.aborted) setResult({ path, uri: loadedUri });
      });
    return () => controller.abort();
  }, [journal, path, uri, pullCount]);

  return { uri, isLoading: path !== undefined && !currentResult };
}
