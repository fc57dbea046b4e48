import { AppText, Column, ListScreen } from '@/components/ui';
import { getEntryMonth, getEntryTime } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import { useFormatter } from '@/hooks/useFormatter';

import { EntryRow } from './EntryRow';
import type { JournalTabProps } from './journalTab';

export function ListTab({ entries, header, screenProps }: JournalTabProps) {
  const { formatMonthAndYear } = useFormatter();
  return (
    <ListScreen
      {...screenProps}
      header={header}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {(index === 0 || !isSameMonth(item, entries[index - 1])) && (
            <AppText variant="section">{formatMonthAndYear(getEntryTime(item))}</AppText>
          )}
          <EntryRow entry={item} />
        </Column>
      )}
    />
  );
}

function isSameMonth(firstEntry: JournalEntry, secondEntry: JournalEntry): boolean {
  const [first, second] = [firstEntry, secondEntry].map(getEntryMonth);
  return first.year === second.year && first.month === second.month;
}
