import { createPhotoPath, parsePhotoPath } from '@/domain/media/photoPath';

const PARENT_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';
const PHOTO_ID = '9c0d1e2f-3a4b-4c5d-8e6f-7a8b9c0d1e2f';

test.each(['journal', 'identify'])('a path under %s/ parses into its parts', (kind) => {
  const path = createPhotoPath(kind, PARENT_ID, PHOTO_ID);
  expect(parsePhotoPath(path)).toEqual({ kind, parentId: PARENT_ID, photoId: PHOTO_ID });
});

test.each([
  '',
  `/journal/${PARENT_ID}/${PHOTO_ID}.jpg`,
  `../other-user/journal/${PARENT_ID}/${PHOTO_ID}.jpg`,
  `journal/${PARENT_ID}/../${PHOTO_ID}.jpg`,
  `species/${PARENT_ID}/${PHOTO_ID}.jpg`,
  `journal/${PARENT_ID}/photo.jpg`,
  `journal/${PARENT_ID}/${PHOTO_ID}.png`,
  `journal/${PARENT_ID}/${PHOTO_ID}.jpg\n`,
])('path %j is refused', (path) => {
  expect(parsePhotoPath(path)).toBeNull();
});
