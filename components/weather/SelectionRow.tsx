import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Icon, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SelectionRowProps {
  thumbnail: ReactNode;
  label: string;
  value: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectionRow({ thumbnail, label, value, disabled, onPress }: SelectionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <View
        aria-hidden
        style={[styles.thumbnail, { backgroundColor: colors.tone.info.background }]}
      >
        {thumbnail}
      </View>
      <Column fill>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="heading">{value}</AppText>
      </Column>
      <Icon name="chevron-down" size={20} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
