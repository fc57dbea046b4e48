import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space in the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: ColumnProps) {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...columnProps }: ColumnProps & { wrap?: boolean }) {
  return <Column gap={gap} {...columnProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
