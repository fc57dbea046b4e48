import { GrpcStatus, type DocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/time/clock';
import { FORECAST_DAYS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';
import type { ServerServices } from '@/functions/services';

const CELL_COLLECTION = 'weatherCells';
const CELL_FORMAT_VERSION = 1;
/** An older snapshot has no value for yesterday, so it cannot produce a score. */
const RETENTION_MS = (FORECAST_DAYS + 1) * DAY_MS;
const WRITE_CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export interface CellRecord {
  cellKey: string;
  weather: CellWeather | null;
  /** Until this time, one function instance has the exclusive right to fetch the cell. */
  leaseExpiresAtMs: number;
  /** Undefined when the document does not exist. */
  updateTime: Timestamp | undefined;
}

export async function readCellRecords(
  services: ServerServices,
  cellKeys: string[],
): Promise<CellRecord[]> {
  if (cellKeys.length === 0) return [];
  const references = cellKeys.map((cellKey) => getCellReference(services, cellKey));
  return (await services.firestore.getAll(...references)).map(parseCellRecord);
}

/** Leases all of `records` or none. Resolves to false when one has changed since it was read. */
export async function acquireLeases(
  services: ServerServices,
  records: CellRecord[],
  durationMs: number,
): Promise<boolean> {
  if (records.length === 0) return true;
  const leaseExpiresAtMs = services.clock.getTime() + durationMs;
  const batch = services.firestore.batch();
  for (const { cellKey, weather, updateTime } of records) {
    const reference = getCellReference(services, cellKey);
    const document = buildCellDocument(services, weather, leaseExpiresAtMs);
    if (updateTime) batch.update(reference, document, { lastUpdateTime: updateTime });
    else batch.create(reference, document);
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (WRITE_CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) return false;
    throw error;
  }
}

/** Stores the weather of `records` and releases their leases. */
export async function writeCellRecords(
  services: ServerServices,
  records: Pick<CellRecord, 'cellKey' | 'weather'>[],
): Promise<void> {
  const batch = services.firestore.batch();
  for (const { cellKey, weather } of records) {
    batch.set(getCellReference(services, cellKey), buildCellDocument(services, weather, 0));
  }
  await batch.commit();
}

function getCellReference({ firestore }: ServerServices, cellKey: string) {
  return firestore.collection(CELL_COLLECTION).doc(cellKey);
}

function buildCellDocument(
  { clock }: ServerServices,
  weather: CellWeather | null,
  leaseExpiresAtMs: number,
) {
  return {
    version: CELL_FORMAT_VERSION,
    // One string instead of 185 array elements, each of which Firestore would encode and index.
    weatherJson: JSON.stringify(weather),
    leaseExpiresAtMs,
    expiresAt: new Date(clock.getTime() + RETENTION_MS),
  };
}

/** A document of another format version reads as empty, and the next fetch replaces it. */
function parseCellRecord(snapshot: DocumentSnapshot): CellRecord {
  const isReadable = snapshot.get('version') === CELL_FORMAT_VERSION;
  return {
    cellKey: snapshot.id,
    weather: isReadable ? JSON.parse(snapshot.get('weatherJson')) : null,
    leaseExpiresAtMs: isReadable ? snapshot.get('leaseExpiresAtMs') : 0,
    updateTime: snapshot.updateTime,
  };
}
