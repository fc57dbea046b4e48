import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ChipGroup, Column, Sheet } from '@/components/ui';
import type { SelectionProps } from '@/components/ui/ChipGroup';
import {
  listEntryYears,
  summarizeByMonth,
  summarizeBySpecies,
  UNIDENTIFIED_KEY,
} from '@/domain/journalView/summary';
import type { JournalFilterState } from '@/hooks/journal/useJournalFilter';
import { useSpeciesTotalName } from '@/hooks/journal/useSpeciesTotalName';
import { useFormatter } from '@/hooks/useFormatter';

/** The summary lists every species, and each of its rows sets this filter. */
const MAX_SPECIES_OPTIONS = 8;

export function JournalFilterSheet({
  filterState,
  onClose,
}: {
  filterState: JournalFilterState;
  onClose: () => void;
}) {
  const { t } = useTranslation('journal');
  const { formatShortMonth } = useFormatter();
  const getName = useSpeciesTotalName();
  const { allEntries, matchingEntries, filter, updateFilter } = filterState;
  const { years, monthTotals, speciesTotals } = useMemo(
    () => ({
      years: listEntryYears(allEntries),
      monthTotals: summarizeByMonth(allEntries),
      speciesTotals: summarizeBySpecies(allEntries),
    }),
    [allEntries],
  );
  const pinnedKeys = [UNIDENTIFIED_KEY, filter.speciesKey];

  return (
    <Sheet visible title={t('filter.title')} onClose={onClose}>
      <FilterGroup
        label={t('filter.year')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={filter.year}
        onChange={(year) => updateFilter({ year })}
      />
      <FilterGroup
        label={t('filter.month')}
        options={monthTotals
          .filter(({ findCount }) => findCount > 0)
          .map(({ month }) => ({ value: month, label: formatShortMonth(month) }))}
        value={filter.month}
        onChange={(month) => updateFilter({ month })}
      />
      <FilterGroup
        label={t('filter.species')}
        options={speciesTotals
          .filter(
            ({ speciesKey }, index) =>
              index < MAX_SPECIES_OPTIONS || pinnedKeys.includes(speciesKey),
          )
          .map((total) => ({ value: total.speciesKey, label: getName(total) }))}
        value={filter.speciesKey}
        onChange={(speciesKey) => updateFilter({ speciesKey })}
      />
      <Button label={t('filter.apply', { count: matchingEntries.length })} onPress={onClose} />
    </Sheet>
  );
}

function FilterGroup<Value extends string | number>({
  options,
  ...groupProps
}: SelectionProps<Value | null>) {
  const { t } = useTranslation('journal');
  return (
    <Column gap="xs">
      <AppText variant="label">{groupProps.label}</AppText>
      <ChipGroup {...groupProps} options={[{ value: null, label: t('filter.all') }, ...options]} />
    </Column>
  );
}
