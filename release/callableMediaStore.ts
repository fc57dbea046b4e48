import type { MediaStore } from '@/domain/media/mediaStore';
import { JPEG_DATA_URI_PREFIX } from '@/domain/media/photoFormat';
import { requireSignedInUserId } from '@/firebase/currentUser';
import { getPhotoBase64, putPhoto, removePhoto } from '@/firebase/photos';

/** MediaStore on the putPhoto, getPhoto and removePhoto callables. */
export function createCallableMediaStore(): MediaStore {
  return {
    async put(path, bytes) {
      await putPhoto(requireSignedInUserId(), path, bytes);
    },
    async url(path) {
      return JPEG_DATA_URI_PREFIX + (await getPhotoBase64(requireSignedInUserId(), path));
    },
    async remove(path) {
      await removePhoto(requireSignedInUserId(), path);
    },
  };
}
