import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { createSignedInClient } from '@/test/support/emulatorClient';
import { createCarMark, createSavedForest, FOREST_CENTER } from '@/test/support/savedForestFactory';

import { getButton } from './controls';
import { setLocation } from './geolocation';
import { launchWithPhoto } from './identifySteps';
import { launchJournal } from './journalSteps';
import {
  createAccountRows,
  getAlertButton,
  getAlertPanel,
  getCarCard,
  getSavedCards,
  stubWeatherCells,
} from './savedSteps';
import { getForestRows, getResultsPath, openListTab } from './searchSteps';

const JOURNAL_ENTRIES = [
  { speciesId: 'boletus-edulis', speciesText: 'Cep', ...SAMPLE_ORIGIN },
  {
    speciesId: 'cantharellus-cibarius',
    speciesText: 'Chanterelle',
    quantity: 24,
    foundAt: '2026-09-19T07:10:00.000Z',
  },
  {
    speciesId: 'amanita-muscaria',
    speciesText: 'Fly agaric',
    quantity: 1,
    foundAt: '2026-09-12T13:40:00.000Z',
  },
];

async function openRoute(app, path, launchOptions?) {
  await app.launch(path, launchOptions);
  await app.page.getByRole('heading').first().waitFor();
}

async function openFromHome(app, buttonName, expectedRole) {
  await app.launch();
  await app.page.getByRole('button', { name: buttonName }).click();
  await app.page.getByRole(expectedRole).waitFor();
}

async function openResults(app) {
  await app.launch(getResultsPath({ radiusKm: 25 }));
  await getForestRows(app.page).waitFor();
}

async function openJournalTab(app, name) {
  await launchJournal(app, JOURNAL_ENTRIES);
  await app.page.getByRole('tab', { name }).click();
}

async function openWithSavedForest(app, path) {
  await stubWeatherCells(app.page);
  await setLocation(app.page, { lat: FOREST_CENTER.lat + 0.003, lon: FOREST_CENTER.lon + 0.004 });
  await app.launch(path, {
    storage: createAccountRows({ savedForests: [createSavedForest()], carMark: createCarMark() }),
  });
}

/** Each function launches the app and leaves it on the named screen. */
export const SCREEN_OPENERS = {
  'Safety notice': (app) => openRoute(app, '/', { settings: null }),
  Home: (app) => openRoute(app, '/'),
  Menu: (app) => openFromHome(app, 'Open menu', 'navigation'),
  'Species picker': (app) => openFromHome(app, /^Looking for/, 'dialog'),
  'Pin picker': (app) => openFromHome(app, 'Search somewhere else', 'dialog'),
  'Results map': openResults,
  'Results list': async (app) => {
    await openResults(app);
    await openListTab(app.page);
  },
  'Forest detail': async (app) => {
    await openResults(app);
    await getForestRows(app.page).click();
    await getButton(app, 'Navigate').waitFor();
  },
  Weather: async (app) => {
    await app.launch(`/local-weather?lat=${SAMPLE_ORIGIN.lat}&lon=${SAMPLE_ORIGIN.lon}`);
    await app.page.getByRole('list', { name: '7-day forecast' }).waitFor();
  },
  Encyclopedia: (app) => openRoute(app, '/encyclopedia'),
  'Species detail': (app) => openRoute(app, '/species/amanita-phalloides'),
  Compare: (app) => openRoute(app, '/compare?firstId=agaricus-campestris&secondId=amanita-virosa'),
  'Suspected poisoning': (app) => openRoute(app, '/poisoning'),
  Identify: (app) => launchWithPhoto(app, 'chanterelle'),
  'Identification result': async (app) => {
    await launchWithPhoto(app, 'chanterelle');
    await getButton(app, 'Analyse').click();
    await getButton(app, 'Save to journal').waitFor();
  },
  'Journal list': (app) => openJournalTab(app, 'List'),
  'Journal map': (app) => openJournalTab(app, 'Map'),
  'Journal summary': (app) => openJournalTab(app, 'Summary'),
  'Journal entry': async (app) =>
    openRoute(app, '/entry/new', { user: await createSignedInClient() }),
  'Saved forests': async (app) => {
    await openWithSavedForest(app, '/saved');
    await getSavedCards(app.page).waitFor();
  },
  Alerts: async (app) => {
    await openWithSavedForest(app, '/');
    await getAlertButton(app.page).click();
    await getAlertPanel(app.page).waitFor();
  },
  'In the forest': async (app) => {
    await openWithSavedForest(app, '/field/spruce-hill');
    await getCarCard(app.page).waitFor();
  },
  Settings: (app) => openRoute(app, '/settings'),
  'Sign-in invitation': (app) => openRoute(app, '/journal'),
  'Sign in': (app) => openRoute(app, '/sign-in'),
  'Sign up': (app) => openRoute(app, '/sign-up'),
  'Forgotten password': (app) => openRoute(app, '/forgot-password'),
  'Delete account': async (app) =>
    openRoute(app, '/delete-account', { user: await createSignedInClient() }),
};
