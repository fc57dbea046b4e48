import '@/context/i18n';

import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { reportUnhandledError } from '@/device/crashReports';

import { CrashScreen } from '../CrashScreen';

jest.mock('@/device/crashReports', () => ({ reportUnhandledError: jest.fn() }));

function renderCrashingRoute() {
  const route = { error: new Error('Render failed') };
  function CrashingScreen() {
    if (route.error) throw route.error;
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter({ index: { default: CrashingScreen, ErrorBoundary: CrashScreen } });
  return route;
}

test('a render error is reported', () => {
  const { error } = renderCrashingRoute();
  expect(reportUnhandledError).toHaveBeenCalledWith(error);
});

test('the user can continue after a render error', async () => {
  renderCrashingRoute().error = null;

  fireEvent.press(screen.getByRole('button', { name: 'Carry on' }));

  expect(await screen.findByText('Recovered')).toBeVisible();
});
