import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/context/i18n';

import { NativeDateTimeField } from '../NativeDateTimeField';

// Android's native modules throw on import when they are not registered.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));

// This time does not exist in central Europe, where the clocks skip it.
const WALL_TIME = '2026-03-29T02:30';
const PICKED_DATE = new Date('2026-10-03T16:25:00Z');

const pickerDriver = Platform.select({
  ios: {
    getPickerProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    pickDate: (date) =>
      fireEvent(screen.getByLabelText('Date and time'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
      }),
  },
  android: {
    getPickerProps() {
      const openPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce(() => {});
      fireEvent.press(screen.getByRole('button', { name: '02:30' }));
      return openPicker.mock.calls[0][0];
    },
    pickDate(date) {
      mockAndroidDialogDateChange(date);
      fireEvent.press(screen.getByRole('button', { name: '29 Mar 2026' }));
    },
  },
});

function renderField(props = {}) {
  render(
    <NativeDateTimeField label="Date and time" value={WALL_TIME} onChange={jest.fn()} {...props} />,
  );
}

test('reports the picked date as a wall time', async () => {
  const onChange = jest.fn();
  renderField({ onChange });
  pickerDriver.pickDate(PICKED_DATE);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2026-10-03T16:25'));
});

test("opens the picker in UTC, so that the device's zone cannot shift the time", () => {
  renderField();
  expect(pickerDriver.getPickerProps()).toMatchObject({
    value: new Date(`${WALL_TIME}Z`),
    timeZoneName: 'UTC',
  });
});

test('shows its error', async () => {
  renderField({ error: 'Too late' });
  expect(await screen.findByText('Too late')).toBeVisible();
});
