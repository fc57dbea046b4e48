import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

/** A pressable list row: a card with a colored left edge, its children laid out horizontally. */
export function AccentRow({
  accentColor,
  style,
  ...touchableProps
}: TouchableProps & { accentColor: string }) {
  const { colors, cardShadow } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.row,
        { backgroundColor: colors.card, borderLeftColor: accentColor, boxShadow: cardShadow },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    borderLeftWidth: 5,
  },
});
