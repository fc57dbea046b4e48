import fc from 'fast-check';

import { MAX_ENTRY_PHOTOS } from '@/domain/journal/limits';
import { DAY_MS, SECOND_MS } from '@/domain/time/clock';
import { forwardCall, rejectCall } from '@/test/support/journalDevice';
import { createScenario, dropReply, syncInOrder } from '@/test/support/journalScenario';

const PROPERTY_OPTIONS = { seed: 20261007, numRuns: 200 };
const ENTRY_IDS = [1, 2].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['saveText', 'addPhoto', 'replacePhotos', 'delete', 'prefetch'],
    ...['sync', 'syncBoth', 'dropRequest', 'dropReply', 'crash'],
  ),
  deviceIndex: fc.nat(1),
  entryId: fc.constantFrom(...ENTRY_IDS),
  faultIndex: fc.nat(9),
});
const historyArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  clockSkewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
});

/** Applies `interceptor` to the calls whose index, from 0, satisfies `isFaulty`. */
function injectFault(isFaulty, interceptor) {
  let callIndex = -1;
  return (method, performCall) => {
    callIndex += 1;
    return isFaulty(callIndex) ? interceptor(method, performCall) : performCall();
  };
}

/** Performs a user action and records it in `model`, in which the latest action's notes win. */
async function runUserAction(device, { action, entryId }, label, model) {
  const entry = device.getEntry(entryId);
  if (action === 'delete') {
    if (!entry) return;
    await device.journal.deleteEntry(entryId);
  } else if (!entry || action === 'replacePhotos') {
    await device.addEntry({ id: entryId, notes: label, photos: [device.createPhoto(label)] });
  } else {
    const canAddPhoto = action === 'addPhoto' && entry.photoPaths.length < MAX_ENTRY_PHOTOS;
    await device.editEntry(
      entryId,
      { notes: label },
      canAddPhoto ? [device.createPhoto(label)] : [],
    );
  }

  const saved = device.getEntry(entryId);
  const previousPaths = entry?.photoPaths ?? [];
  const savedPaths = saved?.photoPaths ?? [];
  model.addedPaths.push(...savedPaths.filter((path) => !previousPaths.includes(path)));
  model.removedPaths.push(...previousPaths.filter((path) => !savedPaths.includes(path)));
  if (saved) {
    model.notesById.set(entryId, label);
  } else {
    model.notesById.delete(entryId);
    model.removedPaths.push(...model.addedPaths.filter((path) => path.includes(entryId)));
  }
}

/** Omits an entry that received more photos than fit, because a merge can drop its surplus. */
function listRequiredPaths({ addedPaths, removedPaths }) {
  return ENTRY_IDS.map((id) => addedPaths.filter((path) => path.includes(id)))
    .filter((paths) => paths.length <= MAX_ENTRY_PHOTOS)
    .flat()
    .filter((path) => !removedPaths.includes(path));
}

async function runStep(devices, step, label, model) {
  const device = devices[step.deviceIndex];
  switch (step.action) {
    case 'sync':
      return device.runSync();
    case 'syncBoth':
      return Promise.all(devices.map((eachDevice) => eachDevice.runSync()));
    case 'prefetch':
      return device.journal.prefetchPhotos();
    case 'dropRequest':
      device.interceptNetwork = injectFault((index) => index === step.faultIndex, rejectCall);
      return device.runSync();
    case 'dropReply':
      device.interceptNetwork = injectFault((index) => index === step.faultIndex, dropReply);
      return device.runSync();
    case 'crash':
      // After the crash, no disk or network call has any effect.
      device.interceptNetwork = injectFault((index) => index >= step.faultIndex, rejectCall);
      device.interceptDisk = device.interceptNetwork;
      await device.runSync();
      device.interceptDisk = forwardCall;
      return device.restartApp();
    default:
      return runUserAction(device, step, label, model);
  }
}

async function runHistory({ steps, clockSkewMs }) {
  const { phone, tablet, account, backend } = await createScenario();
  const devices = [phone, tablet];
  const model = { notesById: new Map(), addedPaths: [], removedPaths: [] };
  tablet.clockSkewMs = clockSkewMs;
  for (const [index, step] of steps.entries()) {
    backend.advanceTime(SECOND_MS);
    await runStep(devices, step, `step ${index}`, model);
    devices[step.deviceIndex].interceptNetwork = forwardCall;
  }
  await syncInOrder(phone, tablet, phone);
  const listedPaths = account.listContents().flatMap((content) => content.photoPaths);
  return { devices, account, model, listedPaths };
}

function assertForAllHistories(checkOutcome) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    checkOutcome(await runHistory(history));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('after random edits, deletions, crashes and lost replies on two devices', () => {
  test('both devices hold the notes of the latest action on every entry', () =>
    assertForAllHistories(({ devices, model }) => {
      for (const device of devices) {
        const notesById = new Map(device.listEntries().map(({ id, notes }) => [id, notes]));
        expect(notesById).toEqual(model.notesById);
      }
    }));

  test('both devices hold the same synced entries', () =>
    assertForAllHistories(({ devices: [phone, tablet] }) => {
      expect(phone.journal.getContents()).toEqual(tablet.journal.getContents());
      expect(phone.journal.getContents().unsyncedCount).toBe(0);
    }));

  test('every photo that no user removed is listed and stored on the server', () =>
    assertForAllHistories(({ account, model, listedPaths }) => {
      const availablePaths = listedPaths.filter((path) => account.photos.has(path));
      expect(availablePaths).toEqual(expect.arrayContaining(listRequiredPaths(model)));
    }));

  test('no photo outlives its entry, on the server or on a device', () =>
    assertForAllHistories(({ devices, account, listedPaths }) => {
      const devicePaths = devices
        .flatMap((device) => [...device.photoFiles.files.keys()])
        .map((key) => key.slice(key.indexOf('journal/')));
      expect(listedPaths).toEqual(
        expect.arrayContaining([...account.photos.keys(), ...devicePaths]),
      );
    }));
});
