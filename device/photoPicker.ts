import * as ImagePicker from 'expo-image-picker';

export interface SelectedPhoto {
  /** An uncompressed file in the cache directory; it can be HEIC and can hold a location. */
  uri: string;
  /** The EXIF capture date, unvalidated: usually `YYYY:MM:DD HH:mm:ss`, sometimes all zeros. */
  exifDateText: string | null;
}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

function listSelectedPhotos(result: ImagePicker.ImagePickerResult): SelectedPhoto[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    exifDateText: asset.exif?.DateTimeOriginal ?? null,
  }));
}

/** Does not prompt. False while the user has not been asked. */
export async function isCameraDenied(): Promise<boolean> {
  const { status } = await ImagePicker.getCameraPermissionsAsync();
  return status === ImagePicker.PermissionStatus.DENIED;
}

/** Prompts if the system still allows it; resolves to true when access is granted. */
export async function requestCameraAccess(): Promise<boolean> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/** Requires camera access. Resolves to an empty list when the user cancels. */
export async function captureCameraPhoto(): Promise<SelectedPhoto[]> {
  return listSelectedPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

/** The system picker needs no permission. Resolves to an empty list when the user cancels. */
export async function selectGalleryPhotos(maxCount: number): Promise<SelectedPhoto[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Android's fallback document picker ignores selectionLimit.
  return listSelectedPhotos(result).slice(0, maxCount);
}

/** Returns, once, the result of a picker that finished after Android destroyed the activity. */
export async function recoverPendingPhotos(): Promise<SelectedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) throw new Error(`Pending picker result failed with code=${result.code}`);
  return listSelectedPhotos(result);
}
