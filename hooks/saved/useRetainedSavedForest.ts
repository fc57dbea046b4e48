import { useState } from 'react';

import type { SavedForest } from '@/domain/saved/savedForests';
import { useSavedForest } from '@/stores/savedForestStore';

/**
 * Keeps returning a forest after its removal, so that its open detail can save it again. Key the
 * calling component by account and `forestId`.
 */
export function useRetainedSavedForest(forestId: string): SavedForest | undefined {
  const saved = useSavedForest(forestId);
  const [retained, setRetained] = useState(saved);
  if (saved && saved !== retained) setRetained(saved);
  return saved ?? retained;
}
