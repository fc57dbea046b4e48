import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Divider, Row } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

interface ComparisonRow {
  label: string;
  /** One value per species, in the order of `speciesNames`. */
  values: string[];
}

interface ComparisonTableProps {
  title: string;
  speciesNames: string[];
  rows: ComparisonRow[];
}

/** Every cell repeats its species' name, so that the columns cannot be confused after scrolling. */
export function ComparisonTable({ title, speciesNames, rows }: ComparisonTableProps) {
  const { colors } = useTheme();
  if (rows.length === 0) return null;

  return (
    <Card>
      <AppText variant="section">{title}</AppText>
      {rows.map(({ label, values }) => (
        <Column key={label} gap="sm">
          <Divider />
          <AppText variant="heading">{label}</AppText>
          <Row gap="lg" style={styles.cells}>
            {values.map((value, index) => (
              <Column key={index} fill accessible>
                <AppText variant="label" color={colors.textSecondary}>
                  {speciesNames[index]}
                </AppText>
                <AppText variant="label" style={styles.value}>
                  {value}
                </AppText>
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: 'flex-start' },
  value: { fontWeight: '400' },
});
