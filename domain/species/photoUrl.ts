export const PHOTO_SIZES = ['card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Returns the URL of the full-size photo, as `Species.imageUrls` holds it. */
export function buildImageUrl(functionsUrl: string, photoId: string): string {
  return `${functionsUrl.replace(/\/+$/, '')}/getSpeciesPhoto?id=${photoId}`;
}

export function getSizedImageUrl(imageUrl: string, size: PhotoSize): string {
  return size === 'full' ? imageUrl : `${imageUrl}&size=${size}`;
}

export function getPhotoId(imageUrl: string): string {
  return imageUrl.slice(imageUrl.lastIndexOf('=') + 1);
}
