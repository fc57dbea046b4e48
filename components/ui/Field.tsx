import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label, frame and error message around a form control. */
export function Field({ label, error, hint, children }: FieldProps) {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row
        style={[
          styles.frame,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        {children}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  const { foreground } = useTheme().colors.tone.danger;
  return (
    <Row gap="xs" role="alert" aria-live="assertive">
      <Icon name="alert-circle" size={16} color={foreground} />
      <AppText variant="caption" color={foreground}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TARGET_SIZE, gap: 0, borderWidth: 1, borderRadius: radii.button },
});
