import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface OfflinePhotoSettings {
  isEnabled: boolean;
  /** The photos that the latest sync covered. */
  photoIds: string[];
}

interface OfflinePhotoProgress {
  /** Keyed by photo id. Not persisted, because iOS moves the document directory on update. */
  localUris: Record<string, string | undefined>;
  hasFailed: boolean;
  retryCount: number;
}

export const useOfflinePhotoSettings = create<OfflinePhotoSettings>()(
  persist((): OfflinePhotoSettings => ({ isEnabled: false, photoIds: [] }), {
    name: 'catalog/offlinePhotos',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const useOfflinePhotoProgress = create<OfflinePhotoProgress>(() => ({
  localUris: {},
  hasFailed: false,
  retryCount: 0,
}));

export function retryPhotoDownload(): void {
  useOfflinePhotoProgress.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}
