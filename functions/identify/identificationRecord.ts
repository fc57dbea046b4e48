import { setTimeout } from 'node:timers/promises';

import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { IdentificationResult, IdentificationStatus } from '@/domain/identify/types';
import { SECOND_MS } from '@/domain/time/clock';
import type { ServerServices } from '@/functions/services';
import { createDeletedAccountError, getDeletionMarker } from '@/functions/shared/deletionMarker';
import { computeHash } from '@/functions/shared/hash';

import { MODEL_TIMEOUT_MS } from './visionModel';

const RECORD_VERSION = 1;
const LEASE_DURATION_MS = MODEL_TIMEOUT_MS + 10 * SECOND_MS;
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 56;

/** The IdentificationRequest at `users/{userId}/identifications/{id}`. */
interface IdentificationRecord extends IdentificationResult {
  version: number;
  id: string;
  userId: string;
  photoPaths: string[];
  status: IdentificationStatus;
  /** ISO 8601 timestamp of the latest attempt, at which its lease starts. */
  createdAt: string;
}

type RecordIdentity = Pick<IdentificationRecord, 'id' | 'userId' | 'photoPaths'>;

/** Returns a version 8 UUID that depends only on `inputs`, in any order. */
export function computeIdentificationId(inputs: (string | Uint8Array)[]): string {
  const inputHashes = inputs.map((input) => computeHash(input));
  const digest = computeHash(inputHashes.sort().join(''));
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function getRecordReference(services: ServerServices, identity: RecordIdentity): DocumentReference {
  return services.firestore.doc(`users/${identity.userId}/identifications/${identity.id}`);
}

function hasActiveLease(record: IdentificationRecord, timeMs: number): boolean {
  return record.status === 'analysing' && timeMs < Date.parse(record.createdAt) + LEASE_DURATION_MS;
}

/** Resolves to null when the lease was acquired, otherwise to the done or leased record. */
function tryAcquireLease(
  services: ServerServices,
  identity: RecordIdentity,
): Promise<IdentificationRecord | null> {
  const reference = getRecordReference(services, identity);
  return services.firestore.runTransaction(async (transaction) => {
    const [snapshot, deletionMarker] = await transaction.getAll(
      reference,
      getDeletionMarker(services, identity.userId),
    );
    if (deletionMarker.exists) throw createDeletedAccountError();

    const timeMs = services.clock.getTime();
    const record = snapshot.data() as IdentificationRecord | undefined;
    if (record && (record.status === 'done' || hasActiveLease(record, timeMs))) return record;
    transaction.set(reference, {
      ...identity,
      version: RECORD_VERSION,
      status: 'analysing',
      candidates: [],
      createdAt: new Date(timeMs).toISOString(),
    });
    return null;
  });
}

/**
 * Resolves to the stored result, waiting for it while another call holds the lease. Resolves to
 * null when this call has acquired the lease and must run the analysis.
 */
export async function getResultOrAcquireLease(
  services: ServerServices,
  identity: RecordIdentity,
): Promise<IdentificationResult | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const record = await tryAcquireLease(services, identity);
    if (record === null) return null;
    const { status, isFungus, candidates, danger, dangerousTaxa, hasDroppedName } = record;
    if (status === 'done') return { isFungus, candidates, danger, dangerousTaxa, hasDroppedName };
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new HttpsError('deadline-exceeded', 'An earlier analysis of these photos is still running');
}

/** Uses `update`, which cannot recreate a record that deleteAccount has removed meanwhile. */
export async function releaseLease(
  services: ServerServices,
  identity: RecordIdentity,
  outcome: { status: 'failed' } | ({ status: 'done' } & IdentificationResult),
): Promise<void> {
  await getRecordReference(services, identity).update({ ...outcome });
}
