import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes the chip a checkbox. Omit it for a shortcut button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...touchableProps }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      {...touchableProps}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.divider },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? colors.onPrimary : colors.primary} />}
      <AppText variant="label" color={selected ? colors.onPrimary : colors.heading}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
