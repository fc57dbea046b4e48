import '@/context/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CallButton } from '../CallButton';

function pressCallButton() {
  render(<CallButton name="Giftnotruf Berlin" number="+49 30 19240" />);
  fireEvent.press(screen.getByRole('button'));
}

test('hands the number to the dialer', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  pressCallButton();
  expect(openUrl).toHaveBeenCalledWith('tel:+493019240');
});

test('says what to dial on a device without a dialer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
  pressCallButton();
  expect(await screen.findByText(/Dial \+49 30 19240 on any phone/)).toBeOnTheScreen();
});
