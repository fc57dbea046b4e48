import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Field } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control at the end of the input, such as an IconButton. */
  trailing?: ReactNode;
}

export function TextField({ label, error, hint, trailing, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input aria-label={label} {...inputProps} />
      {trailing}
    </Field>
  );
}

/** A themed TextInput without a frame. */
export function Input({ style, ...inputProps }: InputProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
