import { randomUUID } from 'node:crypto';

import { TimeoutError } from '@/domain/time/timeout';

import { createAnalysisSession } from '../analysisSession';

function createFixture() {
  const mediaStore = { put: jest.fn(), url: jest.fn(), remove: jest.fn() };
  const identifyPhotos = jest.fn(async () => ({ candidates: [] }));
  const statuses = [];
  const session = createAnalysisSession({
    mediaStore,
    identifyPhotos,
    readPhoto: async (fileKey) => Buffer.from(fileKey),
    createUuid: randomUUID,
    onStateChange: (_fileKeys, state) => statuses.push(state.status),
  });
  const listUploadedFileKeys = () => mediaStore.put.mock.calls.map(([, bytes]) => String(bytes));
  return { session, mediaStore, identifyPhotos, statuses, listUploadedFileKeys };
}

test('reports each status in order', async () => {
  const { session, statuses } = createFixture();
  await session.analysePhotos(['cap', 'stem']);
  expect([...new Set(statuses)]).toEqual(['uploading', 'analysing', 'done']);
});

test('a retry after a timeout uploads nothing again', async () => {
  const { session, identifyPhotos, listUploadedFileKeys } = createFixture();
  identifyPhotos.mockRejectedValueOnce(new TimeoutError(30_000));
  await session.analysePhotos(['cap']);
  await session.analysePhotos(['cap']);
  expect(listUploadedFileKeys()).toEqual(['cap']);
});

test('a retry uploads only the photo that failed', async () => {
  const { session, mediaStore, listUploadedFileKeys } = createFixture();
  mediaStore.put.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Network failure'));
  await session.analysePhotos(['cap', 'stem']);
  await session.analysePhotos(['cap', 'stem']);
  expect(listUploadedFileKeys()).toEqual(['cap', 'stem', 'stem']);
});

test('a retry uploads again after the upload expired', async () => {
  const { session, identifyPhotos, listUploadedFileKeys } = createFixture();
  identifyPhotos.mockRejectedValueOnce(Object.assign(new Error(), { code: 'functions/not-found' }));
  await session.analysePhotos(['cap']);
  await session.analysePhotos(['cap']);
  expect(listUploadedFileKeys()).toEqual(['cap', 'cap']);
});

test('removes an upload whose reply was lost', async () => {
  const { session, mediaStore } = createFixture();
  mediaStore.put.mockRejectedValueOnce(new TimeoutError(30_000));
  await session.analysePhotos(['cap']);
  await session.removeUploads();
  expect(mediaStore.remove).toHaveBeenCalledWith(mediaStore.put.mock.calls[0][0]);
});

test('removes the uploads only after a running analysis has finished', async () => {
  const { session, mediaStore, statuses } = createFixture();
  mediaStore.remove.mockImplementation(() => statuses.push('removed'));
  await Promise.all([session.analysePhotos(['cap']), session.removeUploads()]);
  expect(statuses.slice(-2)).toEqual(['done', 'removed']);
});
