import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import type { DateTimeFieldProps } from '@/context/services';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from './Button';
import { Field } from './Field';

export function NativeDateTimeField({ label, value, onChange, error }: DateTimeFieldProps) {
  const { i18n } = useTranslation();
  const { formatFullDate, formatTime } = useFormatter();
  // `value` has no zone. Editing it as UTC keeps the device's daylight saving rules out of it.
  const wallTime = moment.utc(value);
  const pickerProps = {
    value: wallTime.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment.utc(date).format(moment.HTML5_FMT.DATETIME_LOCAL)),
  };

  return (
    <Field label={label} error={error}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...pickerProps}
          mode="datetime"
          locale={i18n.language}
          accessibilityLabel={label}
          style={styles.picker}
        />
      ) : (
        <>
          <Button
            variant="link"
            icon="calendar-outline"
            label={formatFullDate(wallTime)}
            onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
            style={styles.button}
          />
          <Button
            variant="link"
            icon="time-outline"
            label={formatTime(wallTime)}
            onPress={() =>
              DateTimePickerAndroid.open({ ...pickerProps, mode: 'time', is24Hour: true })
            }
            style={styles.button}
          />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
