export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';
