import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, ProgressBar, Row } from '@/components/ui';
import type { JournalEntry } from '@/domain/journal/types';
import { listEntryYears, summarizeByMonth } from '@/domain/journalView/summary';
import { useFormatter } from '@/hooks/useFormatter';

export function MonthSummaryCard({ entries }: { entries: JournalEntry[] }) {
  const { t } = useTranslation('journal');
  const { formatMonth, formatShortMonth, formatNumber } = useFormatter();
  const totals = useMemo(
    () => summarizeByMonth(entries).filter(({ findCount }) => findCount > 0),
    [entries],
  );
  const years = useMemo(() => listEntryYears(entries), [entries]);
  const maxFindCount = Math.max(...totals.map(({ findCount }) => findCount));

  return (
    <Card>
      <Row wrap style={styles.heading}>
        <AppText variant="section">{t('summary.byMonth')}</AppText>
        <AppText variant="caption">
          {years.length > 1 ? `${years[years.length - 1]}–${years[0]}` : years[0]}
        </AppText>
      </Row>
      {totals.map(({ month, findCount }) => {
        const label = `${formatMonth(month)}: ${t('findCount', { count: findCount })}`;
        return (
          <Row key={month} accessible role="img" aria-label={label}>
            <AppText variant="label" style={styles.month}>
              {formatShortMonth(month)}
            </AppText>
            <Column fill aria-hidden>
              <ProgressBar value={findCount} max={maxFindCount} label={label} />
            </Column>
            <AppText variant="label" style={styles.count}>
              {formatNumber(findCount)}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  month: { minWidth: 44 },
  count: { minWidth: 40, textAlign: 'right' },
});
