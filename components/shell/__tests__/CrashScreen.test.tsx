import '@/context/i18n';

import { Slot } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { reportUnhandledError } from '@/device/crashReports';

jest.mock('@/device/crashReports', () => ({ reportUnhandledError: jest.fn() }));
jest.mock('../BackgroundSync', () => ({ BackgroundSync: () => null }));

function renderCrashingRoute() {
  const route = { error: new Error('Render failed') };
  function CrashingScreen() {
    if (route.error) throw route.error;
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter(
    {
      _layout: jest.requireActual('@/app/(main)/_layout'),
      '(menu)/_layout': () => <Slot />,
      '(menu)/index': () => <Text>Home</Text>,
      results: CrashingScreen,
    },
    { initialUrl: '/results' },
  );
  return route;
}

test('a render error is reported', () => {
  const { error } = renderCrashingRoute();
  expect(reportUnhandledError).toHaveBeenCalledWith(error);
});

test('Retry renders the screen again', async () => {
  renderCrashingRoute().error = null;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeVisible();
});

test('Back leaves a screen that throws on every render', async () => {
  renderCrashingRoute();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Home')).toBeVisible();
});
