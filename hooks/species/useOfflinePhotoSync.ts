import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PhotoFiles } from '@/domain/media/photoFiles';
import { getPhotoId } from '@/domain/species/photoUrl';
import { syncOfflinePhotos } from '@/domain/species/syncOfflinePhotos';
import { downloadSpeciesPhoto } from '@/firebase/species';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOfflinePhotoProgress, useOfflinePhotoSettings } from '@/stores/offlinePhotoStore';

import { useCatalog } from './useCatalog';

async function runSync(imageUrls: string[], photoFiles: PhotoFiles, signal: AbortSignal) {
  const previousPhotoIds = useOfflinePhotoSettings.getState().photoIds;
  useOfflinePhotoProgress.setState({ hasFailed: false });
  try {
    await Promise.all([
      useOfflinePhotoSettings.setState({ photoIds: imageUrls.map(getPhotoId) }),
      syncOfflinePhotos({
        imageUrls,
        previousPhotoIds,
        photoFiles,
        downloadPhoto: downloadSpeciesPhoto,
        onProgress: (localUris) => useOfflinePhotoProgress.setState({ localUris }),
        signal,
      }),
    ]);
  } catch {
    if (!signal.aborted) useOfflinePhotoProgress.setState({ hasFailed: true });
  }
}

/** Keeps the catalogue's photos on the device while the setting is enabled. */
export function useOfflinePhotoSync(): void {
  const { photoFiles } = useServices();
  const { species } = useCatalog();
  const isEnabled = useOfflinePhotoSettings((settings) => settings.isEnabled);
  const retryCount = useOfflinePhotoProgress((progress) => progress.retryCount);
  const isOnline = useIsOnline();

  // `isOnline` and `retryCount` are dependencies so that an interrupted download resumes.
  useEffect(() => {
    const imageUrls = species.flatMap((entry) => entry.imageUrls);
    // The bundled catalogue, which is active at launch, has no photos and must not remove any.
    if (!isEnabled || imageUrls.length === 0) return;
    const controller = new AbortController();
    void runSync(imageUrls, photoFiles, controller.signal);
    return () => controller.abort();
  }, [species, photoFiles, isEnabled, isOnline, retryCount]);
}
