import { createFakeBackend } from './fakeJournalBackend';
import { JournalDevice, rejectCall } from './journalDevice';

export const OWNER_ID = 'owner';

/** Two devices that are signed in to one account on an in-memory backend. */
export async function createScenario() {
  const backend = createFakeBackend();
  return {
    backend,
    account: backend.getAccount(OWNER_ID),
    phone: await new JournalDevice(backend).signIn(OWNER_ID),
    tablet: await new JournalDevice(backend).signIn(OWNER_ID),
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Applies `interceptor` to call number `callNumber` (from 1) of `targetMethod` only. */
export function interceptOnce(targetMethod, interceptor, callNumber = 1) {
  let callCount = 0;
  return (method, performCall) => {
    if (method !== targetMethod) return performCall();
    callCount += 1;
    return callCount === callNumber ? interceptor(method, performCall) : performCall();
  };
}

export async function dropReply(method, performCall) {
  await performCall();
  await rejectCall(method);
}

/** An interceptor that runs `action` while the call is in flight. */
export function runDuringCall(action) {
  return async (_method, performCall) => {
    await action();
    return performCall();
  };
}

/** Returns live counts of the device's calls by method, and of the documents that it pulls. */
export function countNetworkCalls(device) {
  const counts = { pulledDocuments: 0 };
  device.interceptNetwork = async (method, performCall) => {
    counts[method] = (counts[method] ?? 0) + 1;
    const result = await performCall();
    if (method === 'listChanges') counts.pulledDocuments += result.revisions.length;
    return result;
  };
  return counts;
}
