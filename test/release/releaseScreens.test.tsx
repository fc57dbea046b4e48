import { randomUUID } from 'node:crypto';

import { renderRouter, screen } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';

import { ServicesContext } from '@/context/ServicesContext';
import { connectEmulators } from '@/dev/connectEmulators';
import { DEV_FIREBASE_OPTIONS, DEV_REGION, LOOPBACK_HOST } from '@/dev/endpoints';
import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { systemClock } from '@/domain/time/clock';
import { registerUser } from '@/firebase/auth';
import { getFirebase, initializeFirebase } from '@/firebase/client';
import { createCallableMediaStore } from '@/release/callableMediaStore';
import { getCountryMapRegion } from '@/release/countryMapRegions';
import { createPlatformServices } from '@/release/phoneServices';
import { updateSettings } from '@/stores/settingsStore';

jest.mock('@/device/crashReports', () => ({
  reportFailedCall: jest.fn(),
  reportUnhandledError: jest.fn(),
}));

const SEARCH_QUERY = `speciesId=boletus-edulis&lat=${SAMPLE_ORIGIN.lat}&lon=${SAMPLE_ORIGIN.lon}&radiusKm=5`;

const services = {
  ...createPlatformServices(),
  clock: systemClock,
  mediaStore: createCallableMediaStore(),
  defaultMapRegion: getCountryMapRegion('DE'),
};

function ServicesProvider({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

beforeAll(async () => {
  connectEmulators(initializeFirebase(DEV_FIREBASE_OPTIONS, DEV_REGION), LOOPBACK_HOST);
  await registerUser({ email: `${randomUUID()}@example.com`, password: randomUUID() });
  await updateSettings({ safetyAcceptedAt: new Date().toISOString(), language: 'en' });
});

afterAll(() => deleteApp(getFirebase().auth.app));

test.each([
  ['/', 'Find forests'],
  [`/results?${SEARCH_QUERY}`, 'Spruce Hill'],
  [`/local-weather?${SEARCH_QUERY}`, '7-day forecast'],
  ['/encyclopedia', 'Filters'],
  ['/species/amanita-phalloides', 'Deadly poisonous'],
  ['/compare?firstId=agaricus-campestris&secondId=amanita-virosa', 'How they differ'],
  ['/poisoning', 'Call now, even without symptoms'],
  ['/identify', 'Stem base'],
  ['/journal', 'No finds yet'],
  ['/entry/new', 'Date and time'],
  ['/saved', /No saved forests/],
  ['/settings', 'Delete account'],
])('%s renders with the phone services', async (initialUrl, expectedText) => {
  renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
  // renderRouter installs fake timers, which would stall the emulator requests.
  jest.useRealTimers();

  expect(await screen.findByText(expectedText, {}, { timeout: 20_000 })).toBeOnTheScreen();
  // Before the automatic cleanup, pending requests would update the screen outside act().
  screen.unmount();
});
