import { setTimeout as sleep } from 'node:timers/promises';

import { HttpsError } from 'firebase-functions/https';

import { hasCompleteHistory } from '@/domain/scoring/conditions';
import { SECOND_MS } from '@/domain/time/clock';
import { isFresh } from '@/domain/weather/freshness';
import { getFetchDate } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';
import type { ServerServices } from '@/functions/services';
import type { Caller } from '@/functions/shared/caller';
import { openQuota, type Quota } from '@/functions/shared/quota';

import { acquireLeases, readCellRecords, writeCellRecords, type CellRecord } from './cellStore';
import { fetchCells, getWeatherEndpoint, type WeatherEndpoint } from './openMeteo';
import { listWeatherQuotaRules } from './weatherQuota';

/** Time for the Firestore operations around the upstream request. */
const LEASE_MARGIN_MS = 5 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 150;
const MAX_LEASE_ATTEMPTS = 25;

export interface LoadedCell {
  cellKey: string;
  /** The most recent weather, fresh or not. */
  weather: CellWeather | null;
  quotaExceeded?: boolean;
}

interface LoadContext {
  services: ServerServices;
  endpoint: WeatherEndpoint;
  quota: Quota;
  leaseDurationMs: number;
}

/** Reads `cellKeys` from Firestore and refreshes expired cells, each in one instance only. */
export async function loadCells(
  services: ServerServices,
  cellKeys: string[],
  caller: Caller,
): Promise<LoadedCell[]> {
  if (cellKeys.length === 0) return [];
  const endpoint = getWeatherEndpoint(services.settings);
  const context = {
    services,
    endpoint,
    quota: openQuota(services, listWeatherQuotaRules(services.settings, caller)),
    leaseDurationMs: endpoint.timeoutMs + LEASE_MARGIN_MS,
  };
  const { fresh, leased, leasedElsewhere, overQuota } = await leaseExpiredCells(context, cellKeys);
  const [refreshed, awaited] = await Promise.all([
    refreshCells(context, leased),
    waitForLeases(context, leasedElsewhere),
  ]);
  const refused = overQuota.map((record) => ({ ...record, quotaExceeded: true }));
  return [...fresh, ...refreshed, ...awaited, ...refused];
}

async function leaseExpiredCells(context: LoadContext, cellKeys: string[]) {
  const { services, quota, leaseDurationMs } = context;
  for (let attempt = 0; attempt < MAX_LEASE_ATTEMPTS; attempt += 1) {
    const records = await readCellRecords(services, cellKeys);
    const timeMs = services.clock.getTime();
    const fresh = records.filter((record) => isFresh(record.weather, timeMs));
    const expired = records.filter((record) => !isFresh(record.weather, timeMs));
    const leasedElsewhere = expired.filter((record) => isLeased(record, timeMs));
    const available = expired.filter((record) => !isLeased(record, timeMs));

    // Checked before leasing, so that a caller past a limit causes no writes.
    const remainingCount = available.length > 0 ? await quota.getRemaining() : 0;
    const leased = available.slice(0, remainingCount);
    if (await acquireLeases(services, leased, leaseDurationMs)) {
      return { fresh, leased, leasedElsewhere, overQuota: available.slice(remainingCount) };
    }
  }
  throw new HttpsError('unavailable', `Weather lease conflicted ${MAX_LEASE_ATTEMPTS} times`);
}

async function refreshCells(context: LoadContext, records: CellRecord[]): Promise<LoadedCell[]> {
  if (records.length === 0) return [];
  const { services, endpoint, quota } = context;
  const grantedCount = await quota.consume(records.length);
  const grantedKeys = records.slice(0, grantedCount).map((record) => record.cellKey);
  const fetchedCells = await fetchCells(endpoint, grantedKeys, services.clock);
  const cells = records.map(({ cellKey, weather }, index) => ({
    cellKey,
    weather: selectWeather(weather, fetchedCells.get(cellKey) ?? null),
    quotaExceeded: index >= grantedCount,
  }));
  await writeCellRecords(services, cells);
  // Retries during an outage must not use up the quota.
  await quota.refund(grantedCount - fetchedCells.size);
  return cells;
}

/** A response with gaps in its history is kept, as stale, only when `stored` is no better. */
function selectWeather(stored: CellWeather | null, fetched: CellWeather | null) {
  if (!fetched) return stored;
  const today = getFetchDate(fetched);
  if (hasCompleteHistory(fetched, today)) return fetched;
  return stored && hasCompleteHistory(stored, today) ? stored : { ...fetched, stale: true };
}

/** Waits for other instances to finish `records`. If they fail, the fetch is not repeated here. */
async function waitForLeases(context: LoadContext, records: CellRecord[]): Promise<CellRecord[]> {
  const { services, leaseDurationMs } = context;
  const deadlineMs = performance.now() + leaseDurationMs;
  const isPending = (record: CellRecord) =>
    isLeased(record, services.clock.getTime()) && performance.now() < deadlineMs;
  const cellKeys = records.map((record) => record.cellKey);

  let latestRecords = records;
  let pendingRecord = latestRecords.find(isPending);
  while (pendingRecord) {
    // The cells of one lease are released in one batch, so polling one of them is enough.
    await sleep(LEASE_POLL_INTERVAL_MS);
    const [polledRecord] = await readCellRecords(services, [pendingRecord.cellKey]);
    if (!isPending(polledRecord)) {
      latestRecords = await readCellRecords(services, cellKeys);
      pendingRecord = latestRecords.find(isPending);
    }
  }
  return latestRecords;
}

function isLeased(record: CellRecord, timeMs: number): boolean {
  return record.leaseExpiresAtMs > timeMs;
}
