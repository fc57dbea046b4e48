import { renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import { connectEmulators } from '@/dev/connectEmulators';
import { DEV_FIREBASE_OPTIONS, DEV_REGION, LOOPBACK_HOST } from '@/dev/endpoints';
import { initializeFirebase } from '@/firebase/client';
import { writeRow } from '@/stores/accountRow';
import { getAccountKey } from '@/stores/accountStorage';
import { getSearchQueryKey } from '@/stores/cachedSearchStore';
import { queryClient } from '@/stores/queryCache';
import { updateSettings } from '@/stores/settingsStore';
import { createSavedForest, FOREST_CENTER } from '@/test/support/savedForestFactory';
import { FETCHED_AT } from '@/test/support/weatherFactory';

import { createCallableMediaStore } from '../callableMediaStore';
import { getCountryMapRegion } from '../countryMapRegions';
import { createPlatformServices } from '../phoneServices';

const mockUser = { uid: 'user', email: 'user@example.com' };

jest.mock('@/device/crashReports', () => ({
  reportFailedCall: jest.fn(),
  reportUnhandledError: jest.fn(),
}));
jest.mock('@/device/connectivity', () => ({
  subscribeToConnectivity: (listener) => {
    listener(false);
    return () => {};
  },
}));
jest.mock('@/firebase/auth', () => ({
  subscribeToUser: (listener) => {
    listener(mockUser);
    return () => {};
  },
}));

const SEARCH_REQUEST = { speciesId: 'boletus-edulis', origin: FOREST_CENTER, radiusKm: 5 };
const SEARCH_QUERY = `speciesId=boletus-edulis&lat=${FOREST_CENTER.lat}&lon=${FOREST_CENTER.lon}&radiusKm=5`;

const services = {
  ...createPlatformServices(),
  clock: { getTime: () => Date.parse(FETCHED_AT) },
  mediaStore: createCallableMediaStore(),
  defaultMapRegion: getCountryMapRegion('DE'),
};

function ServicesProvider({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

beforeAll(async () => {
  const savedForest = createSavedForest();
  connectEmulators(initializeFirebase(DEV_FIREBASE_OPTIONS, DEV_REGION), LOOPBACK_HOST);
  await updateSettings({ safetyAcceptedAt: FETCHED_AT, language: 'en' });
  await writeRow(getAccountKey(mockUser.uid, 'savedForests'), { version: 1 }, [savedForest]);
  queryClient.setQueryData(getSearchQueryKey(mockUser.uid, 'search', SEARCH_REQUEST), {
    forests: [{ ...savedForest.forest, distanceKm: 1, score: null }],
    weatherCells: { [savedForest.weather.cellKey]: savedForest.weather },
    computedAt: FETCHED_AT,
    credits: [],
    reachKm: null,
  });
});

test.each([
  ['/', 'Find forests'],
  [`/results?${SEARCH_QUERY}`, 'Spruce Hill'],
  ['/forest/spruce-hill', 'Navigate'],
  [`/local-weather?${SEARCH_QUERY}`, '7-day forecast'],
  ['/encyclopedia', 'Filters'],
  ['/species/amanita-phalloides', 'Deadly poisonous'],
  ['/compare?firstId=agaricus-campestris&secondId=amanita-virosa', 'How they differ'],
  ['/poisoning', 'Call now, even without symptoms'],
  ['/identify', 'Stem base'],
  ['/journal', 'Add a find'],
  ['/entry/new', 'Date and time'],
  ['/saved', 'Spruce Hill'],
  ['/field/spruce-hill', 'Mark my car'],
  ['/settings', 'Delete account'],
])('%s renders offline with the phone services', async (initialUrl, expectedText) => {
  renderRouter('./app', { initialUrl, wrapper: ServicesProvider });

  expect(await screen.findByText(expectedText, {}, { timeout: 10_000 })).toBeOnTheScreen();
  // Before the automatic cleanup, pending promises would update the screen outside act().
  screen.unmount();
});
