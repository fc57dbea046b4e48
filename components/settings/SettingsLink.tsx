import { StyleSheet } from 'react-native';

import { AppText, Chevron, Icon, Touchable, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SettingsLinkProps {
  icon: IconName;
  label: string;
  destructive?: boolean;
  onPress: () => void;
}

export function SettingsLink({ icon, label, destructive, onPress }: SettingsLinkProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} color={destructive ? colors.danger : colors.primary} />
      <AppText color={destructive ? colors.danger : colors.heading} style={styles.label}>
        {label}
      </AppText>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, fontWeight: '600' },
});
