import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useDrawerTabIndex } from '@/hooks/useDrawerTabIndex';
import { useTheme } from '@/hooks/useTheme';

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  selected?: boolean;
  color?: string;
}

export function MenuItem({ icon, label, onPress, selected, color }: MenuItemProps) {
  const { menu } = useTheme().colors;
  const tabIndex = useDrawerTabIndex();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected }}
      tabIndex={tabIndex}
      onPress={onPress}
      style={[styles.item, selected && { backgroundColor: menu.activeRow }]}
    >
      <Icon name={icon} color={color ?? menu.text} />
      <AppText color={color ?? menu.text} style={selected && styles.selectedLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selectedLabel: { fontWeight: '700' },
});
