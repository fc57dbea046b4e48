import { randomUUID } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { FOREST_FORMAT_VERSION } from '@/functions/forests/forestDocuments';

export interface RegionLease {
  /** Commits the writes of `addWrites` unless a later command has taken over the lease. */
  commit(addWrites: (transaction: Transaction) => void): Promise<void>;
  release(): Promise<void>;
}

const LEASE_COLLECTION = 'forestLeases';

/**
 * Prevents two commands on one region from deleting each other's tiles. The later command always
 * takes over, so an interrupted one never blocks its rerun.
 */
export async function acquireRegionLease(
  firestore: Firestore,
  regionId: string,
): Promise<RegionLease> {
  const reference = firestore.collection(LEASE_COLLECTION).doc(regionId);
  const token = randomUUID();
  await reference.set({ formatVersion: FOREST_FORMAT_VERSION, token });

  function commit(addWrites: (transaction: Transaction) => void): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).get('token') !== token) {
        throw new Error(`Stopped: a later command is changing region "${regionId}".`);
      }
      addWrites(transaction);
    });
  }

  return { commit, release: () => commit((transaction) => transaction.delete(reference)) };
}

/** Ids of the regions whose import or removal is running or was interrupted. */
export async function listLeasedRegionIds(firestore: Firestore): Promise<string[]> {
  const snapshot = await firestore.collection(LEASE_COLLECTION).select().get();
  return snapshot.docs.map((document) => document.id);
}
