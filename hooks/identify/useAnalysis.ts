import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createAnalysisSession, type AnalysisState } from '@/domain/identify/analysisSession';
import { identifyPhotos } from '@/firebase/identify';
import { useSessionStore } from '@/stores/sessionStore';

import { readPhotoFile } from './specimen';

/** The calling component must be keyed by `userId`. */
export function useAnalysis(userId: string, fileKeys: string[]) {
  const { mediaStore, photoFiles } = useServices();
  // Keyed by photo set, so that a late result is never shown beside other photos.
  const [states, setStates] = useState<Partial<Record<string, AnalysisState>>>({});

  function storeState(analysedFileKeys: string[], state: AnalysisState): void {
    setStates((current) => ({ ...current, [analysedFileKeys.join()]: state }));
  }

  async function readPhoto(fileKey: string): Promise<Uint8Array> {
    const bytes = await readPhotoFile(photoFiles, fileKey);
    // MediaStore writes to whichever account is signed in at the time.
    if (useSessionStore.getState().user?.uid !== userId) throw new Error('userId is signed out');
    return bytes;
  }

  const [session] = useState(() =>
    createAnalysisSession({
      mediaStore,
      readPhoto,
      identifyPhotos,
      createUuid: randomUUID,
      onStateChange: storeState,
    }),
  );

  // The cleanup runs on every way of leaving, which includes opening the journal form.
  useFocusEffect(useCallback(() => session.removeUploads, [session]));

  const hasPhotos = fileKeys.length > 0;
  useEffect(() => {
    if (!hasPhotos) void session.removeUploads();
  }, [hasPhotos, session]);

  const state: AnalysisState = states[fileKeys.join()] ?? { status: 'draft' };
  return {
    state,
    startAnalysis: () => session.analysePhotos(fileKeys),
    resetAnalysis: () => setStates({}),
  };
}
