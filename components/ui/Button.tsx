import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'link';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, ...surfaceStyle } = {
    primary: { backgroundColor: colors.primary, foreground: colors.onPrimary },
    secondary: {
      backgroundColor: colors.card,
      borderColor: colors.primary,
      foreground: colors.primary,
    },
    danger: { backgroundColor: colors.danger, foreground: colors.onDanger },
    dangerOutline: {
      backgroundColor: colors.card,
      borderColor: colors.danger,
      foreground: colors.danger,
    },
    link: { foreground: colors.primary },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[styles.button, surfaceStyle, style]}
    >
      {loading && <ActivityIndicator color={foreground} aria-hidden />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText centered color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: { fontWeight: '700' },
});
