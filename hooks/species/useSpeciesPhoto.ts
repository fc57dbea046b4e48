import { useState } from 'react';

import { getPhotoId, getSizedImageUrl, type PhotoSize } from '@/domain/species/photoUrl';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOfflinePhotoProgress } from '@/stores/offlinePhotoStore';

/**
 * Tracks the loading of a photo, from its offline copy if there is one. `imageProps` is null when
 * there is no photo or it failed to load; a failed load is retried when connectivity changes.
 */
export function useSpeciesPhoto(imageUrl: string | undefined, size: PhotoSize) {
  const isOnline = useIsOnline();
  const uri = useOfflinePhotoProgress(
    ({ localUris }) =>
      imageUrl && (localUris[getPhotoId(imageUrl)] ?? getSizedImageUrl(imageUrl, size)),
  );
  const [loadedImageUrl, setLoadedImageUrl] = useState<string>();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const attemptKey = `${uri}:${isOnline}`;

  if (!uri || failedAttemptKey === attemptKey) return { isLoaded: false, imageProps: null };
  return {
    isLoaded: loadedImageUrl === imageUrl,
    imageProps: {
      source: uri,
      onLoad: () => {
        setLoadedImageUrl(imageUrl);
        setFailedAttemptKey(undefined);
      },
      onError: () => setFailedAttemptKey(attemptKey),
    },
  };
}
