import { createServer, type Server } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/endpoints';
import type { Clock } from '@/domain/time/clock';

import { buildForecastResponse } from './forecastResponse';

interface FakeWeatherOptions {
  clock: Clock;
  latencyMs?: number;
}

/** An unstarted server that answers the Open-Meteo forecast protocol with generated weather. */
export function createFakeWeatherServer({ clock, latencyMs = 0 }: FakeWeatherOptions): Server {
  return createServer((request, response) => {
    const { status, body } = handleRequest(request.url ?? '/', clock.getTime());
    setTimeout(() => {
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }, latencyMs);
  });
}

function handleRequest(path: string, timeMs: number): { status: number; body: unknown } {
  try {
    const url = new URL(path, `http://${LOOPBACK_HOST}`);
    if (url.pathname !== '/v1/forecast') {
      return { status: 404, body: { error: true, reason: 'Not Found' } };
    }
    return { status: 200, body: buildForecastResponse(url.searchParams, timeMs) };
  } catch (error) {
    return { status: 400, body: { error: true, reason: (error as Error).message } };
  }
}
