import { UUID_SOURCE } from '@/domain/uuid';

type PhotoKind = 'journal' | 'identify';

export interface PhotoPathParts {
  kind: PhotoKind;
  /** Id of the journal entry or the identification that holds the photo. */
  parentId: string;
  photoId: string;
}

export const MAX_PHOTO_BYTES = 1_500_000;

const PATH_PATTERN = new RegExp(`^(journal|identify)/(${UUID_SOURCE})/(${UUID_SOURCE})\\.jpg$`);

/** `parentId` and `photoId` are UUIDs. */
export function createPhotoPath(kind: PhotoKind, parentId: string, photoId: string): string {
  return `${kind}/${parentId}/${photoId}.jpg`;
}

/** Returns null unless `path` has exactly the form that createPhotoPath produces. */
export function parsePhotoPath(path: string): PhotoPathParts | null {
  const match = PATH_PATTERN.exec(path);
  return match && { kind: match[1] as PhotoKind, parentId: match[2], photoId: match[3] };
}
