import type { Firestore, Query } from 'firebase-admin/firestore';

import type { BlobStore } from '@/domain/media/blobStore';

const CHUNK_VERSION = 1;
/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;
const REMOVAL_PAGE_SIZE = 200;

interface Chunk {
  version: number;
  key: string;
  index: number;
  chunkCount: number;
  bytes: Uint8Array;
}

function splitIntoChunks(key: string, bytes: Uint8Array): Chunk[] {
  const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
  return Array.from({ length: chunkCount }, (_, index) => ({
    version: CHUNK_VERSION,
    key,
    index,
    chunkCount,
    bytes: Buffer.from(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  }));
}

/** Keeps blobs in the `blobChunks` collection, which the rules close to clients. */
export function createFirestoreBlobStore(firestore: Firestore): BlobStore {
  const collection = firestore.collection('blobChunks');

  function queryChunks(key: string): Query {
    return collection.where('key', '==', key);
  }

  /** One atomic batch, so a reader never sees chunks of two versions of a blob. */
  async function replaceChunks(key: string, chunks: Chunk[], expiresAt?: Date): Promise<void> {
    const existing = await queryChunks(key).select('index').get();
    const batch = firestore.batch();
    for (const document of existing.docs) {
      if (document.get('index') >= chunks.length) batch.delete(document.ref);
    }
    for (const chunk of chunks) {
      const reference = collection.doc(`${encodeURIComponent(key)}-${chunk.index}`);
      batch.set(reference, { ...chunk, expiresAt: expiresAt ?? null });
    }
    await batch.commit();
  }

  return {
    putBlob: (key, bytes, expiresAt) => replaceChunks(key, splitIntoChunks(key, bytes), expiresAt),
    removeBlob: (key) => replaceChunks(key, []),
    async getBlob(key) {
      const snapshot = await queryChunks(key).get();
      const chunks = snapshot.docs
        .map((document) => document.data() as Chunk)
        .sort((first, second) => first.index - second.index);
      // The TTL policy deletes the chunks of an expired blob one at a time.
      if (chunks.length !== chunks[0]?.chunkCount) return null;
      return Buffer.concat(chunks.map((chunk) => chunk.bytes));
    },
    async removeDirectory(directory) {
      // '0' is the character after '/', so the range is exactly the keys under `directory`.
      const pageQuery = collection
        .where('key', '>=', `${directory}/`)
        .where('key', '<', `${directory}0`)
        .select()
        .limit(REMOVAL_PAGE_SIZE);
      for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
        await Promise.all(page.docs.map((document) => document.ref.delete()));
      }
    },
  };
}
