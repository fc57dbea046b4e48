import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentRow, AppText, Chevron, Column, ListScreen } from '@/components/ui';
import { summarizeBySpecies } from '@/domain/journalView/summary';
import { useSpeciesTotalName } from '@/hooks/journal/useSpeciesTotalName';
import { useTheme } from '@/hooks/useTheme';

import { FindThumbnail } from './FindThumbnail';
import type { JournalTabProps } from './journalTab';
import { MonthSummaryCard } from './MonthSummaryCard';

interface SummaryTabProps extends JournalTabProps {
  onSpeciesPress: (speciesKey: string) => void;
}

export function SummaryTab({ entries, header, screenProps, onSpeciesPress }: SummaryTabProps) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const getName = useSpeciesTotalName();
  const totals = useMemo(() => summarizeBySpecies(entries), [entries]);

  return (
    <ListScreen
      {...screenProps}
      header={
        <>
          {header}
          {entries.length > 0 && (
            <>
              <MonthSummaryCard entries={entries} />
              <AppText variant="section">{t('summary.bySpecies')}</AppText>
            </>
          )}
        </>
      }
      data={totals}
      keyExtractor={(total) => total.speciesKey}
      renderItem={({ item }) => (
        <AccentRow accentColor={colors.primary} onPress={() => onSpeciesPress(item.speciesKey)}>
          <FindThumbnail speciesId={item.speciesId} size={52} />
          <Column fill>
            <AppText variant="heading">{getName(item)}</AppText>
            <AppText variant="caption">
              {`${t('findCount', { count: item.findCount })} · ${t('summary.quantity', { count: item.quantity })}`}
            </AppText>
          </Column>
          <Chevron />
        </AccentRow>
      )}
    />
  );
}
