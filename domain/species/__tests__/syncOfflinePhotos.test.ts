import { buildImageUrl } from '../photoUrl';
import { syncOfflinePhotos } from '../syncOfflinePhotos';

const [FIRST_URL, SECOND_URL] = ['a', 'b'].map((id) =>
  buildImageUrl('https://functions.invalid', id),
);

function createOptions(storedKeys: Set<string>, overrides = {}) {
  return {
    imageUrls: [FIRST_URL, SECOND_URL],
    previousPhotoIds: [],
    photoFiles: {
      getUri: async (key) => (storedKeys.has(key) ? `file:///${key}` : null),
      writeBytes: async (key) => void storedKeys.add(key),
      removeFile: async (key) => void storedKeys.delete(key),
    },
    downloadPhoto: jest.fn().mockResolvedValue(new Uint8Array(1)),
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  };
}

test('downloads only the photos that are not stored', async () => {
  const options = createOptions(new Set(['species/a.jpg']));
  await syncOfflinePhotos(options);
  expect(options.downloadPhoto.mock.calls).toEqual([[SECOND_URL]]);
});

test('reports the stored photos even when a download fails', async () => {
  const options = createOptions(new Set(['species/b.jpg']));
  options.downloadPhoto.mockRejectedValue(new Error('offline'));
  await expect(syncOfflinePhotos(options)).rejects.toThrow('offline');
  expect(options.onProgress).toHaveBeenLastCalledWith({ b: 'file:///species/b.jpg' });
});

test('removes a photo that the catalogue has dropped', async () => {
  const storedKeys = new Set(['species/old.jpg']);
  await syncOfflinePhotos(createOptions(storedKeys, { previousPhotoIds: ['old'] }));
  expect([...storedKeys]).toEqual(['species/a.jpg', 'species/b.jpg']);
});

test('writes nothing after it is aborted', async () => {
  const storedKeys = new Set<string>();
  await syncOfflinePhotos(createOptions(storedKeys, { signal: AbortSignal.abort() }));
  expect(storedKeys.size).toBe(0);
});
