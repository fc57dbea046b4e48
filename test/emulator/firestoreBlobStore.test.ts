import { createFirestoreBlobStore } from '@/release/functions/firestoreBlobStore';
import { createIsolatedServices } from '@/test/support/emulatorServices';

const { firestore } = createIsolatedServices();
const blobStore = createFirestoreBlobStore(firestore);
const smallBlob = Buffer.from('small');
const twoChunkBlob = Buffer.alloc(1_000_000, 'large');

test('a missing key reads as null', async () => {
  expect(await blobStore.getBlob('missing')).toBeNull();
});

test('a smaller blob replaces every chunk of a larger one', async () => {
  await blobStore.putBlob('replaced', twoChunkBlob);
  await blobStore.putBlob('replaced', smallBlob);
  expect(await blobStore.getBlob('replaced')).toEqual(smallBlob);
});

test('a partly expired blob reads as null', async () => {
  await blobStore.putBlob('expired', twoChunkBlob);
  const chunks = await firestore
    .collection('blobChunks')
    .where('key', '==', 'expired')
    .select()
    .get();
  await chunks.docs[1].ref.delete();

  expect(await blobStore.getBlob('expired')).toBeNull();
});

test('removeDirectory keeps a sibling directory with the same prefix', async () => {
  await blobStore.putBlob('users/ab/photo', smallBlob);
  await blobStore.putBlob('users/ab0/photo', smallBlob);

  await blobStore.removeDirectory('users/ab');

  expect(await blobStore.getBlob('users/ab/photo')).toBeNull();
  expect(await blobStore.getBlob('users/ab0/photo')).toEqual(smallBlob);
});
