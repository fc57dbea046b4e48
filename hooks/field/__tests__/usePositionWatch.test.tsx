import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useIsFocused } from 'expo-router';
import { AppState } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { watchHeading } from '@/device/positionWatch';
import { MINUTE_MS, systemClock } from '@/domain/time/clock';
import { useHeading } from '@/hooks/field/useHeading';
import { usePositionWatch } from '@/hooks/field/usePositionWatch';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const SERVICES = { clock: systemClock, watchHeading };
const removeWatch = jest.fn();

async function renderWatch(useWatch = usePositionWatch) {
  const wrapper = ({ children }) => <ServicesContext value={SERVICES}>{children}</ServicesContext>;
  const hook = renderHook(useWatch, { wrapper });
  await act(async () => {});
  return hook;
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

function emitLocation({ ageMs }) {
  const [, onLocation] = Location.watchPositionAsync.mock.lastCall;
  const coords = { latitude: 54, longitude: 24, accuracy: 5 };
  return act(async () => onLocation({ coords, timestamp: Date.now() - ageMs }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  useIsFocused.mockReturnValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({});
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeWatch });
});

test('stops in the background', async () => {
  await renderWatch();
  await changeAppState('background');
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('stops when another screen covers the view', async () => {
  const { rerender } = await renderWatch();
  useIsFocused.mockReturnValue(false);
  await act(async () => rerender());
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('stops a watch that starts after the view has closed', async () => {
  let resolveWatch;
  Location.watchPositionAsync.mockReturnValue(new Promise((resolve) => (resolveWatch = resolve)));
  (await renderWatch()).unmount();
  await act(async () => resolveWatch({ remove: removeWatch }));
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('resumes in the foreground without a second permission dialog', async () => {
  await renderWatch();
  await changeAppState('background');
  await changeAppState('active');
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect((await renderWatch()).result.current.status).toBe('unavailable');
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('the permission %j gives the status %s', async (permission, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect((await renderWatch()).result.current.status).toBe(expected);
});

test('an old cached location is stale on arrival', async () => {
  const { result } = await renderWatch();
  await emitLocation({ ageMs: 10 * MINUTE_MS });
  expect(result.current.quality).toBe('stale');
});

test('a fix becomes stale when no other follows', async () => {
  const { result } = await renderWatch();
  await emitLocation({ ageMs: 0 });
  expect(result.current.quality).toBe('good');
  await act(async () => jest.advanceTimersByTime(2 * MINUTE_MS));
  expect(result.current.quality).toBe('stale');
});

test.each([
  [{ trueHeading: 90.4, accuracy: 3 }, 90],
  [{ trueHeading: 90.4, accuracy: 1 }, null],
  [{ trueHeading: -1, accuracy: 3 }, null],
])('the compass reading %j gives the heading %p', async (reading, expected) => {
  const { result } = await renderWatch(() => useHeading(true));
  const [onHeading] = Location.watchHeadingAsync.mock.lastCall;
  await act(async () => onHeading(reading));
  expect(result.current).toBe(expected);
});

test('the compass starts only once it is enabled', async () => {
  const { rerender } = await renderWatch((isEnabled = false) => useHeading(isEnabled));
  expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
  await act(async () => rerender(true));
  expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(1);
});

test('the heading is discarded in the background', async () => {
  const { result } = await renderWatch(() => useHeading(true));
  const [onHeading] = Location.watchHeadingAsync.mock.lastCall;
  await act(async () => onHeading({ trueHeading: 90, accuracy: 3 }));
  await changeAppState('background');
  expect(result.current).toBeNull();
});
