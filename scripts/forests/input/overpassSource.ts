import { setTimeout } from 'node:timers/promises';

import type { Coordinates } from '@/domain/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/clock';
import { isHttpUrl } from '@/functions/shared/httpUrl';

import type { JsonSource } from './jsonRecords';

interface OverpassRequest {
  /** The value of OVERPASS_URL: the address of an interpreter endpoint. */
  url: string | undefined;
  center: Coordinates;
  radiusKm: number;
  timeoutMs?: number;
  onRetry?: (delaySeconds: number) => void;
}

export const MAX_OVERPASS_RADIUS_KM = 100;

/** The API's default run time. A server is less likely to admit a query that asks for more. */
const QUERY_TIMEOUT_SECONDS = 180;
/** Covers the query and the download, which advances at the speed of the parser. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
/** 429: this client has no free slot. 504: the server has no capacity for the query. */
const BUSY_STATUSES = [429, 504];
const MAX_ATTEMPTS = 2;
const DEFAULT_RETRY_SECONDS = 30;
const MAX_RETRY_SECONDS = 120;

/** Sends one query at a time, and repeats it once after a pause when the server is busy. */
export async function openOverpassSource(request: OverpassRequest): Promise<JsonSource> {
  for (let attempt = 1; ; attempt++) {
    const response = await sendQuery(request);
    if (response.ok && response.body)
      return { label: 'The Overpass response', chunks: readBody(response.body) };

    await response.body?.cancel();
    if (!BUSY_STATUSES.includes(response.status)) {
      throw new Error(
        `Overpass returned HTTP ${response.status}. Check that OVERPASS_URL ends in /api/interpreter.`,
      );
    }
    const retryAfter = response.headers.get('retry-after') ?? '';
    const delaySeconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : DEFAULT_RETRY_SECONDS;
    if (attempt === MAX_ATTEMPTS || delaySeconds > MAX_RETRY_SECONDS) {
      throw new Error(
        `Overpass is busy (HTTP ${response.status}). Try again later, or use a smaller --radius.`,
      );
    }
    request.onRetry?.(delaySeconds);
    await setTimeout(delaySeconds * SECOND_MS);
  }
}

function buildQuery({ center, radiusKm }: OverpassRequest): string {
  const around = `(around:${Math.round(radiusKm * 1000)},${center.lat},${center.lon})`;
  const statements = ['way', 'relation'].flatMap((type) => [
    `${type}["landuse"="forest"]${around};`,
    `${type}["natural"="wood"]${around};`,
  ]);
  return `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];(${statements.join('')});out geom;`;
}

async function sendQuery(request: OverpassRequest): Promise<Response> {
  const url = request.url?.trim() ?? '';
  if (!isHttpUrl(url)) {
    throw new Error(
      "Set OVERPASS_URL to the http(s) address of an Overpass server's /api/interpreter.",
    );
  }
  try {
    return await fetch(url, {
      method: 'POST',
      headers: { 'User-Agent': 'Afterrain-forest-importer/1.0' },
      body: new URLSearchParams({ data: buildQuery(request) }),
      signal: AbortSignal.timeout(request.timeoutMs ?? REQUEST_TIMEOUT_MS),
    });
  } catch (cause) {
    throw new Error('No response from OVERPASS_URL. Check the address and the connection.', {
      cause,
    });
  }
}

async function* readBody(body: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  try {
    yield* body;
  } catch (cause) {
    throw new Error('The Overpass download was interrupted. Run the command again.', { cause });
  }
}
