import { EventEmitter, once } from 'node:events';

import { DAY_MS, MINUTE_MS } from '@/domain/time/clock';
import { createIdentifyHandler } from '@/functions/identify/identifyHandler';
import { writePhoto } from '@/functions/photos/photoStorage';
import { createIsolatedServices } from '@/test/support/emulatorServices';
import { createRandomPhotoPath } from '@/test/support/jpegFactory';
import { startVisionStub } from '@/test/support/vision';

let stub;
let services;
let timeMs;
let userId;

beforeEach(async () => {
  stub = await startVisionStub();
  timeMs = Date.UTC(2026, 9, 7);
  services = createIsolatedServices({ settings: stub.settings, clock: { getTime: () => timeMs } });
  userId = (await services.auth.createUser({})).uid;
});
afterEach(() => stub.close());

/** Uploads `content` under a new key and identifies it. */
async function identifyPhoto(content, uid = userId) {
  const photoKey = createRandomPhotoPath('identify');
  await writePhoto(services, uid, photoKey, Buffer.from(content));
  return createIdentifyHandler(services)({ auth: { uid }, data: { photoKeys: [photoKey] } });
}

/** Starts an identification and resolves once the model has its request but has not answered. */
async function startSlowIdentification(content) {
  const events = new EventEmitter();
  const { getResponse } = stub;
  stub.getResponse = () => {
    stub.getResponse = getResponse;
    events.emit('request');
    return once(events, 'respond').then(getResponse);
  };
  const pendingResponse = identifyPhoto(content);
  await once(events, 'request');
  return { pendingResponse, sendAnswer: () => events.emit('respond') };
}

async function listRecordStatuses() {
  const snapshot = await services.firestore.collection(`users/${userId}/identifications`).get();
  return snapshot.docs.map((record) => record.get('status'));
}

test('the same photo under a new key costs no second model request', async () => {
  const firstResponse = await identifyPhoto('photo');
  expect(await identifyPhoto('photo')).toEqual(firstResponse);
  expect(stub.requests).toHaveLength(1);
});

test('a retry during a slow analysis waits for its result', async () => {
  const { pendingResponse, sendAnswer } = await startSlowIdentification('photo');
  const runTransaction = services.firestore.runTransaction.bind(services.firestore);
  // The model answers only after the retry has found the lease taken.
  jest
    .spyOn(services.firestore, 'runTransaction')
    .mockImplementationOnce((update) => runTransaction(update).finally(sendAnswer));
  expect(await identifyPhoto('photo')).toEqual(await pendingResponse);
  expect(stub.requests).toHaveLength(1);
});

test('a retry takes over an expired lease', async () => {
  const { pendingResponse, sendAnswer } = await startSlowIdentification('photo');
  timeMs += 2 * MINUTE_MS;
  expect((await identifyPhoto('photo')).candidates).toHaveLength(1);
  sendAnswer();
  await pendingResponse;
});

test('a malformed answer is recorded as failed and can be retried', async () => {
  const { getResponse } = stub;
  stub.getResponse = () => ({ body: {} });
  await expect(identifyPhoto('photo')).rejects.toMatchObject({ code: 'unavailable' });
  expect(await listRecordStatuses()).toEqual(['failed']);

  stub.getResponse = getResponse;
  await identifyPhoto('photo');
  expect(await listRecordStatuses()).toEqual(['done']);
});

test("the user's limit blocks new photos until the next day", async () => {
  services.settings.VISION_USER_DAILY_LIMIT = '1';
  await identifyPhoto('first');
  await expect(identifyPhoto('second')).rejects.toMatchObject({ code: 'resource-exhausted' });
  timeMs += DAY_MS;
  await identifyPhoto('second');
  expect(stub.requests).toHaveLength(2);
});

test('a stored result is returned at the daily limit', async () => {
  services.settings.VISION_USER_DAILY_LIMIT = '1';
  const firstResponse = await identifyPhoto('photo');
  expect(await identifyPhoto('photo')).toEqual(firstResponse);
});

test('the total limit applies across users', async () => {
  services.settings.VISION_DAILY_LIMIT = '1';
  const otherUser = await services.auth.createUser({});
  await identifyPhoto('photo');
  await expect(identifyPhoto('photo', otherUser.uid)).rejects.toThrow('VISION_DAILY_LIMIT=1');
});

test('rejects the token of a deleted user', async () => {
  await services.auth.deleteUser(userId);
  await expect(identifyPhoto('photo')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an account deleted during the analysis is left without a record', async () => {
  const { pendingResponse, sendAnswer } = await startSlowIdentification('photo');
  await services.firestore.recursiveDelete(services.firestore.doc(`users/${userId}`));
  sendAnswer();
  await expect(pendingResponse).rejects.toThrow('NOT_FOUND');
  expect(await listRecordStatuses()).toEqual([]);
});
