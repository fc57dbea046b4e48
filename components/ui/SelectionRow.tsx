import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectionRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  leading: ReactNode;
  label: string;
  value: string;
  caption?: string;
}

/** Shows the selected value of a picker, and opens that picker. */
export function SelectionRow({
  leading,
  label,
  value,
  caption,
  ...touchableProps
}: SelectionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={caption ? `${label}: ${value}, ${caption}` : `${label}: ${value}`}
      {...touchableProps}
      style={styles.row}
    >
      {leading}
      <Column fill>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="heading">{value}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
      <Icon name="chevron-down" color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
