import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';

import { FAKE_VISION_SETTINGS, LOOPBACK_HOST } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';
import { VISION_SCENARIOS } from '@/dev/vision/scenarios';
import { computeHash } from '@/functions/shared/hash';

const NOISE_SIZE_PX = 8;

/** A JPEG that selects `scenarioName` on the fake vision server. Noise makes each one unique. */
export function createScenarioPhoto(scenarioName, { width = 400, height = 300 } = {}) {
  const [r, g, b] = VISION_SCENARIOS[scenarioName].color;
  const noise = {
    input: randomBytes(NOISE_SIZE_PX ** 2 * 3),
    raw: { width: NOISE_SIZE_PX, height: NOISE_SIZE_PX, channels: 3 },
  };
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } })
    .composite([noise])
    .jpeg()
    .toBuffer();
}

/** Number of requests to the running fake vision server that held exactly `photo`. */
export async function getModelRequestCount(photo) {
  const url = new URL(`/request-counts/${computeHash(photo)}`, FAKE_VISION_SETTINGS.VISION_URL);
  return (await (await fetch(url)).json()).requestCount;
}

export function createCompletion(confidenceByName) {
  const candidates = Object.entries(confidenceByName).map(([latinName, confidence]) => ({
    latinName,
    confidence,
  }));
  return { choices: [{ message: { content: JSON.stringify({ isFungus: true, candidates }) } }] };
}

/** Starts a server that records requests and answers with `stub.getResponse()`. */
export async function startVisionStub() {
  const server = createServer(async (request, response) => {
    stub.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    const { status = 200, body } = await stub.getResponse();
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  const stopServer = await listenOnLoopback(server, 0);
  const stub = {
    requests: [],
    settings: {
      VISION_URL: `http://${LOOPBACK_HOST}:${server.address().port}/v1/`,
      VISION_MODEL: 'test-model',
    },
    getResponse: () => ({ body: createCompletion({ 'Boletus edulis': 0.8 }) }),
    close: stopServer,
  };
  return stub;
}
