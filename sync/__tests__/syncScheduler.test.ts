import { HOUR_MS, SECOND_MS } from '@/domain/time/clock';
import { createSyncScheduler } from '@/sync/syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Records the second at which each sync starts. */
function createRecordingScheduler(isSuccessful) {
  const startSeconds = [];
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Date.now() / SECOND_MS);
    return isSuccessful;
  });
  return { scheduler, startSeconds };
}

test('a disabled scheduler ignores requests', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(true);
  await scheduler.requestSync();
  expect(startSeconds).toEqual([]);
});

test('a successful sync is not repeated', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(true);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([0]);
});

test('the retry delay doubles from 2 seconds up to 5 minutes', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(false);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(1200 * SECOND_MS);
  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('going offline cancels the retry', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(false);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  scheduler.setSyncEnabled(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startSeconds).toEqual([0]);
});

test('reconnecting syncs at once and resets the back-off', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(false);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  scheduler.setSyncEnabled(false);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

  expect(startSeconds).toEqual([0, 2, 6, 10, 12]);
});

test('requests made during a sync share one follow-up sync', async () => {
  const runSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS, true)));
  const scheduler = createSyncScheduler(runSync);
  scheduler.setSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(1);

  void scheduler.requestSync();
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(runSync).toHaveBeenCalledTimes(2);
});
