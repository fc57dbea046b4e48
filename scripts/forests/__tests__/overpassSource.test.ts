import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';
import { buildTestRegion, createRectangleRing, TEST_ORIGIN } from '@/test/support/forestDataset';

import { openOverpassSource } from '../input/overpassSource';
import { readFeatures } from '../input/readFeatures';

const geometry = createRectangleRing(0, 0, 500, 500).map(([lon, lat]) => ({ lat, lon }));
const elements = [{ type: 'way', id: 7, tags: { natural: 'wood' }, geometry }];

let requests;
let pendingHandlers;
let stopServer;
const server = createServer(async (request, response) => {
  const query = new URLSearchParams(await text(request)).get('data');
  requests.push({ method: request.method, userAgent: request.headers['user-agent'], query });
  pendingHandlers.shift()(response);
});

beforeAll(async () => {
  stopServer = await listenOnLoopback(server, 0);
});
afterAll(() => stopServer());

const sendForests = (response) => response.end(JSON.stringify({ elements }));
const sendRateLimit = (response) => response.writeHead(429, { 'retry-after': '0' }).end();

async function importFromServer(handlers, overrides = {}) {
  requests = [];
  pendingHandlers = handlers;
  const url = `http://${LOOPBACK_HOST}:${server.address().port}/api/interpreter`;
  return buildTestRegion(
    readFeatures(
      await openOverpassSource({ url, center: TEST_ORIGIN, radiusKm: 12.5, ...overrides }),
    ),
  );
}

test('the forests of the response are imported', async () => {
  expect((await importFromServer([sendForests])).forests).toMatchObject([{ id: 'w7' }]);
});

test('one identified query asks for outlines around the centre, within the default run time', async () => {
  await importFromServer([sendForests]);
  expect(requests).toEqual([
    {
      method: 'POST',
      userAgent: expect.stringContaining('Afterrain'),
      query: expect.stringMatching(
        /^\[out:json]\[timeout:180];.*\(around:12500,50,10\).*out geom;$/,
      ),
    },
  ]);
});

test('a rate-limited query is repeated', async () => {
  expect((await importFromServer([sendRateLimit, sendForests])).forests).toHaveLength(1);
});

test('a second refusal ends the import', async () => {
  await expect(importFromServer([sendRateLimit, sendRateLimit])).rejects.toThrow('busy (HTTP 429)');
});

test('status 200 with a timeout remark is a failure', async () => {
  const body = JSON.stringify({
    elements,
    remark: 'runtime error: Query timed out in "query" after 181 seconds.',
  });
  await expect(importFromServer([(response) => response.end(body)])).rejects.toThrow(
    /incomplete.*timed out/,
  );
});

test('another error status is reported without a retry', async () => {
  await expect(importFromServer([(response) => response.writeHead(404).end()])).rejects.toThrow(
    'HTTP 404',
  );
  expect(requests).toHaveLength(1);
});

test('a connection that closes during the response is a failure', async () => {
  const closeEarly = (response) => response.write('{"elements":[', () => response.socket.end());
  await expect(importFromServer([closeEarly])).rejects.toThrow('interrupted');
});

test('a server that never responds times out', async () => {
  await expect(importFromServer([() => {}], { timeoutMs: 200 })).rejects.toThrow(
    'No response from OVERPASS_URL',
  );
});

test.each([undefined, ' ', 'not an address'])('OVERPASS_URL=%j is rejected', async (url) => {
  await expect(importFromServer([() => {}], { url })).rejects.toThrow('Set OVERPASS_URL');
});
