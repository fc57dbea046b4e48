import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export function FactRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const { colors } = useTheme();
  return (
    <Row wrap accessible>
      <Icon name={icon} size={20} color={colors.textSecondary} />
      <AppText color={colors.textSecondary}>{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, textAlign: 'right', fontWeight: '700' },
});
