import { createServer } from 'node:http';

import express from 'express';

import { bundledCatalog } from '@/content/catalog';
import { FAKE_VISION_SETTINGS, FAKE_WEATHER_SETTINGS, LOOPBACK_HOST } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';
import { systemClock } from '@/domain/time/clock';
import { createFunctions } from '@/functions';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createRandomPhotoPath } from '@/test/support/jpegFactory';
import { findLeakedFields, PRIVATE_DATA, PRIVATE_MESSAGE } from '@/test/support/privateData';

// The logger keeps the console methods that exist when it loads, so they are replaced first.
jest.mock('@/functions', () => {
  for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation();
  }
  return jest.requireActual('@/functions');
});

function throwPrivateError() {
  throw Object.assign(new Error(PRIVATE_MESSAGE), { details: PRIVATE_DATA });
}

const failingService = new Proxy({}, { get: () => throwPrivateError });
const functions = createFunctions({
  firestore: failingService,
  auth: failingService,
  blobStore: failingService,
  clock: systemClock,
  settings: { ...FAKE_WEATHER_SETTINGS, ...FAKE_VISION_SETTINGS },
  secrets: { weather: [], vision: [] },
});
const callableNames = Object.keys(functions).filter((name) => 'run' in functions[name]);

const origin = { lat: Number(PRIVATE_DATA.lat), lon: Number(PRIVATE_DATA.lon) };
/** Valid for every callable. */
const REQUEST_DATA = {
  ...origin,
  origin,
  radiusKm: 25,
  speciesId: bundledCatalog.species.find((species) => species.supportedForSearch).id,
  cellKeys: ['497_113'],
  path: createRandomPhotoPath(),
  photoKeys: [createRandomPhotoPath()],
  jpegBase64: PRIVATE_DATA.photo,
};

let server;
let stopServer;
let idToken;

beforeAll(async () => {
  const app = express().use(express.json());
  for (const name of callableNames) app.post(`/${name}`, functions[name]);
  server = createServer(app);
  stopServer = await listenOnLoopback(server, 0);
  idToken = await (await createSignedInClient()).auth.currentUser.getIdToken();
});

afterAll(() => stopServer());

function getLogText() {
  const mockedMethods = Object.values(console).filter(jest.isMockFunction);
  return mockedMethods.flatMap((method) => method.mock.calls).join('\n');
}

test.each(callableNames)('%s logs a failing dependency without private data', async (name) => {
  jest.clearAllMocks();

  const response = await fetch(`http://${LOOPBACK_HOST}:${server.address().port}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data: REQUEST_DATA }),
  });

  expect(await response.json()).toEqual({ error: { status: 'INTERNAL', message: 'INTERNAL' } });
  expect(getLogText()).toContain('"severity":"ERROR"');
  expect(findLeakedFields(getLogText())).toEqual([]);
});
