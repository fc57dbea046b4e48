import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createAnalysisSession, type AnalysisState } from '@/domain/identify/analysisSession';
import { identifyPhotos } from '@/firebase/identify';
import { useSessionStore } from '@/stores/sessionStore';

import { readPhotoFile } from './specimen';

export type Analysis = ReturnType<typeof useAnalysis>;

/** The calling component must be keyed by `userId`. */
export function useAnalysis(userId: string) {
  const { mediaStore, photoFiles } = useServices();
  const [state, setState] = useState<AnalysisState>({ status: 'draft' });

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
      onStateChange: setState,
    }),
  );

  // The cleanup runs on every way of leaving, which includes opening the journal form.
  useFocusEffect(useCallback(() => session.removeUploads, [session]));

  function resetAnalysis(): void {
    setState({ status: 'draft' });
    void session.removeUploads();
  }

  return { state, analysePhotos: session.analysePhotos, resetAnalysis };
}
