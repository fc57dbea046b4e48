import { randomUUID } from 'node:crypto';

import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { AppRegistry } from 'react-native';

import { GoogleMapView } from '@/components/map/GoogleMapView';
import { bundledCatalog } from '@/content/catalog';
import { connectEmulators } from '@/dev/connectEmulators';
import { DEV_FIREBASE_OPTIONS, LOOPBACK_HOST } from '@/dev/endpoints';
import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { reportFailedCall, startCrashReports } from '@/device/crashReports';
import { computeDistanceKm } from '@/domain/geo/coordinates';
import { deleteServerAccount } from '@/firebase/account';
import { registerUser, signInUser, signOutUser } from '@/firebase/auth';
import { getFirebase } from '@/firebase/client';
import { requireSignedInUserId } from '@/firebase/currentUser';
import { searchForests } from '@/firebase/forests';
import { identifyPhotos } from '@/firebase/identify';
import { createJournalServer } from '@/firebase/journal';
import { AppRoot } from '@/release/AppRoot';
import { createRevision } from '@/test/support/entryFactory';
import { createJpeg, createRandomPhotoPath } from '@/test/support/jpegFactory';
import { createScenarioPhoto } from '@/test/support/vision';

const SENTRY_DSN = 'https://public@sentry.invalid/1';
const mockExtra = { firebase: DEV_FIREBASE_OPTIONS, sentryDsn: SENTRY_DSN };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de', regionCode: 'AT' }],
}));
jest.mock('@/device/crashReports', () => ({
  startCrashReports: jest.fn(),
  reportFailedCall: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));
// Both need Metro. The browser tests run them, since the dev entry point imports them too.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/release/AppRoot', () => ({ AppRoot: jest.fn() }));

const speciesId = bundledCatalog.species.find((species) => species.supportedForSearch).id;
let services;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/release/index');
  connectEmulators(getFirebase(), LOOPBACK_HOST);

  const RootComponent = registerComponent.mock.lastCall[1]();
  render(<RootComponent />);
  services = jest.mocked(AppRoot).mock.lastCall[0].services;
});

afterEach(() => signOutUser());
afterAll(() => deleteApp(getFirebase().auth.app));

async function registerRandomUser() {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await registerUser(credentials);
  return credentials;
}

test('starts crash reports with the DSN of the app config', () => {
  expect(startCrashReports).toHaveBeenCalledWith(SENTRY_DSN);
});

test('injects the Google map', () => {
  expect(services.MapView).toBe(GoogleMapView);
});

test("opens the map on the country of the phone's region setting", () => {
  const { center, radiusKm } = services.defaultMapRegion;
  const vienna = { lat: 48.21, lon: 16.37 };
  const paris = { lat: 48.86, lon: 2.35 };

  expect(computeDistanceKm(center, vienna)).toBeLessThan(radiusKm);
  expect(computeDistanceKm(center, paris)).toBeGreaterThan(radiusKm);
});

test('returns scored forests to a guest', async () => {
  const { forests } = await searchForests({ speciesId, origin: SAMPLE_ORIGIN, radiusKm: 5 });

  expect(forests).toContainEqual(
    expect.objectContaining({
      name: 'Spruce Hill',
      score: expect.objectContaining({ total: expect.any(Number) }),
    }),
  );
});

test('reports a failed call by function name and error code', async () => {
  await expect(searchForests({ speciesId, origin: SAMPLE_ORIGIN, radiusKm: 7 })).rejects.toThrow();

  expect(reportFailedCall).toHaveBeenLastCalledWith('searchForests', 'invalid-argument');
});

test('stores a journal entry through the rules', async () => {
  await registerRandomUser();
  const server = createJournalServer(getFirebase().firestore, requireSignedInUserId());
  const revision = createRevision();

  await server.putRevision(revision, null);

  expect(await server.getRevision(revision.id)).toEqual(revision);
});

test('returns a stored photo until it is removed', async () => {
  await registerRandomUser();
  const path = createRandomPhotoPath();
  const jpeg = await createJpeg();

  await services.mediaStore.put(path, jpeg);
  const url = await services.mediaStore.url(path);
  await services.mediaStore.remove(path);

  expect(url).toBe(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
  await expect(services.mediaStore.url(path)).rejects.toHaveProperty('code', 'functions/not-found');
});

test('identifies an uploaded photo', async () => {
  await registerRandomUser();
  const path = createRandomPhotoPath('identify');
  await services.mediaStore.put(path, await createScenarioPhoto('flyAgaric'));

  expect(await identifyPhotos([path])).toMatchObject({
    danger: true,
    candidates: [{ name: 'Amanita muscaria' }],
  });
});

test('deletes an account', async () => {
  const credentials = await registerRandomUser();

  await deleteServerAccount();

  await expect(signInUser(credentials)).rejects.toHaveProperty('code', 'auth/user-not-found');
});
