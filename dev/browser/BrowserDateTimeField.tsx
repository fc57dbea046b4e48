import { Field } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing, typography } from '@/constants/theme';
import type { DateTimeFieldProps } from '@/context/services';
import { useTheme } from '@/hooks/useTheme';

export function BrowserDateTimeField({ label, value, onChange, error }: DateTimeFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <Field label={label} error={error}>
      <input
        type="datetime-local"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...inputStyle, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </Field>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: MIN_TARGET_SIZE,
  padding: `0 ${spacing.md}px`,
  border: 0,
  background: 'transparent',
  font: `${typography.body.fontSize}px system-ui, Roboto, sans-serif`,
};
