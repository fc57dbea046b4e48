import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/brand/Logo';
import { Row } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function AppHeader({ leading, trailing }: { leading: ReactNode; trailing?: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      style={[styles.header, { backgroundColor: colors.page, paddingTop: insets.top + spacing.xs }]}
    >
      {leading}
      <Logo size={MIN_TARGET_SIZE} />
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', padding: spacing.xs },
  trailing: { width: MIN_TARGET_SIZE },
});
