import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { compressPhoto } from '@/device/photoCompression';
import {
  captureCameraPhoto,
  isCameraDenied,
  recoverPendingPhotos,
  requestCameraAccess,
  selectGalleryPhotos,
  type SelectedPhoto,
} from '@/device/photoPicker';
import { clearPickerOwner, loadPickerOwner, savePickerOwner } from '@/stores/pickerOwner';

export interface CompressedPhoto {
  bytes: Uint8Array;
  exifDateText: string | null;
}

interface PhotoPickerOptions {
  /** Identifies the account and the form. Only the same owner recovers a pending result. */
  ownerKey: string;
  /** Called with at least one photo. A rejection sets `hasFailed`. */
  onPhotos(photos: CompressedPhoto[]): Promise<void>;
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** Camera and gallery with compression. Mount it after the form has loaded its draft. */
export function usePhotoPicker({ ownerKey, onPhotos }: PhotoPickerOptions) {
  const [status, setStatus] = useState<'idle' | 'processing' | 'failed'>('idle');
  const [cameraDenied, setCameraDenied] = useState(false);

  async function importPhotos(getPhotos: () => Promise<SelectedPhoto[]>) {
    try {
      await savePickerOwner(ownerKey);
      const selectedPhotos = await getPhotos().finally(clearPickerOwner);
      setStatus('processing');
      const photos: CompressedPhoto[] = [];
      // Sequential, because a decoded camera image takes about 50 MB of memory.
      for (const { uri, exifDateText } of selectedPhotos) {
        photos.push({ bytes: await compressPhoto(uri), exifDateText });
      }
      if (photos.length > 0) await onPhotos(photos);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  async function openCamera() {
    const isGranted = await requestCameraAccess();
    setCameraDenied(!isGranted);
    if (isGranted) await importPhotos(captureCameraPhoto);
  }

  const importPendingPhotos = useEffectEvent(() => importPhotos(recoverPendingPhotos));

  useEffect(() => {
    loadPickerOwner().then((storedOwnerKey) => {
      if (storedOwnerKey === ownerKey) importPendingPhotos();
    });
  }, [ownerKey]);

  // The user can grant access in the system settings and return. The status is not read before a
  // refused request, because Android reports an expired "Only this time" grant as denied.
  useEffect(() => {
    if (!cameraDenied) return;
    const subscription = AppState.addEventListener('change', () => {
      isCameraDenied().then(setCameraDenied);
    });
    return () => subscription.remove();
  }, [cameraDenied]);

  return {
    isProcessing: status === 'processing',
    hasFailed: status === 'failed',
    isCameraDenied: cameraDenied,
    openCamera,
    openGallery: (maxCount: number) => importPhotos(() => selectGalleryPhotos(maxCount)),
  };
}
