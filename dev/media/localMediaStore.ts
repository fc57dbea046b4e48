import { toByteArray } from 'base64-js';

import type { MediaStore } from '@/domain/media/mediaStore';
import { getAccountFileKey, type PhotoFiles } from '@/domain/media/photoFiles';
import { JPEG_DATA_URI_PREFIX } from '@/domain/media/photoFormat';
import { requireSignedInUserId } from '@/firebase/currentUser';
import { getPhotoBase64, putPhoto, removePhoto } from '@/firebase/photos';

function getMediaKey(userId: string, path: string): string {
  return getAccountFileKey(userId, `media/${path}`);
}

/**
 * MediaStore in the app's document directory. It writes through to the emulated functions, so that
 * identify and a second device see the photos, and reads through on a miss.
 */
export function createLocalMediaStore(photoFiles: PhotoFiles): MediaStore {
  return {
    async put(path, bytes) {
      const userId = requireSignedInUserId();
      await putPhoto(userId, path, bytes);
      await photoFiles.writeBytes(getMediaKey(userId, path), bytes);
    },
    async url(path) {
      const userId = requireSignedInUserId();
      const localUri = await photoFiles.getUri(getMediaKey(userId, path));
      if (localUri) return localUri;
      const jpegBase64 = await getPhotoBase64(userId, path);
      await photoFiles.writeBytes(getMediaKey(userId, path), toByteArray(jpegBase64));
      return JPEG_DATA_URI_PREFIX + jpegBase64;
    },
    async remove(path) {
      const userId = requireSignedInUserId();
      await removePhoto(userId, path);
      await photoFiles.removeFile(getMediaKey(userId, path));
    },
  };
}
