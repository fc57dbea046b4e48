import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';
import { buildForecastResponse } from '@/dev/weather/forecastResponse';
import { getCellKey } from '@/domain/weather/cell';

/** Returns a recorded Open-Meteo response body. Requires REAL_DATA. */
export function readRecordedBody(fileName) {
  return readFileSync(path.join(process.env.REAL_DATA, 'open-meteo', fileName), 'utf8');
}

export function sendJson(response, body) {
  response.end(JSON.stringify(body));
}

/**
 * Starts a weather server that records its requests. Assign `sendResponse(response, validBody)` to
 * inject a failure.
 */
export async function startWeatherUpstream(clock) {
  const server = createServer((request, response) => {
    const url = new URL(request.url, upstream.url);
    const body = buildForecastResponse(url.searchParams, clock.getTime());
    upstream.requestUrls.push(url);
    for (const { latitude, longitude } of [body].flat()) {
      upstream.requestedCellKeys.push(getCellKey({ lat: latitude, lon: longitude }));
    }
    upstream.sendResponse(response, body);
  });
  const stopServer = await listenOnLoopback(server, 0);

  const upstream = {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    requestUrls: [],
    requestedCellKeys: [],
    sendResponse: sendJson,
    stopServer,
  };
  return upstream;
}
