import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column } from '@/components/ui';
import type { ForestArea } from '@/domain/forests/types';
import { listForestFinds } from '@/domain/journalView/forestFinds';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';

import { EntryRow } from './EntryRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** Renders nothing when the user has no finds in `forest`. */
export function ForestFinds({
  forest: { id, outline },
}: {
  forest: Pick<ForestArea, 'id' | 'outline'>;
}) {
  const { t } = useTranslation('journal');
  const { entries } = useJournalEntries();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const finds = useMemo(() => listForestFinds(entries, { id, outline }), [entries, id, outline]);
  if (finds.length === 0) return null;

  return (
    <Column gap="sm">
      <AppText variant="section">{t('forestFinds.title', { findCount: finds.length })}</AppText>
      {finds.slice(0, rowCount).map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {finds.length > rowCount && (
        <Button
          variant="link"
          label={t('forestFinds.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
