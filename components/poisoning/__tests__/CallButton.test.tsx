import '@/context/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CallButton } from '../CallButton';

function renderCallButton() {
  render(<CallButton name="Giftnotruf Berlin" number="+49 30 19240" />);
  return screen.findByRole('button');
}

test('hands the number to the dialer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await renderCallButton());
  expect(openUrl).toHaveBeenCalledWith('tel:+493019240');
});

test('says what to dial on a device without a dialer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
  fireEvent.press(await renderCallButton());
  expect(await screen.findByText(/Dial \+49 30 19240 on any phone/)).toBeOnTheScreen();
});
