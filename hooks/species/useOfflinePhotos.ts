import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { getPhotoId } from '@/domain/species/photoUrl';
import { OFFLINE_PHOTO_DIRECTORY } from '@/domain/species/syncOfflinePhotos';
import { useOfflinePhotoProgress, useOfflinePhotoSettings } from '@/stores/offlinePhotoStore';

import { useCatalog } from './useCatalog';

export function useOfflinePhotos() {
  const { photoFiles } = useServices();
  const isEnabled = useOfflinePhotoSettings((settings) => settings.isEnabled);
  const { localUris, hasFailed } = useOfflinePhotoProgress();
  const photoIds = useCatalog().species.flatMap(({ imageUrls }) => imageUrls.map(getPhotoId));

  const change = useMutation({
    async mutationFn(shouldEnable: boolean) {
      await useOfflinePhotoSettings.setState({ isEnabled: shouldEnable });
      if (shouldEnable) return;
      useOfflinePhotoProgress.setState({ localUris: {}, hasFailed: false });
      await photoFiles.removeDirectory(OFFLINE_PHOTO_DIRECTORY);
    },
  });

  return {
    isEnabled,
    setEnabled: change.mutate,
    hasChangeFailed: change.isError,
    hasDownloadFailed: hasFailed,
    savedCount: photoIds.filter((photoId) => photoId in localUris).length,
    totalCount: photoIds.length,
  };
}
