import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './ChipGroup';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? colors.onPrimary : colors.heading;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={foreground} />}
            <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
