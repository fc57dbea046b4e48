import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, Column, Sheet } from '@/components/ui';
import type { JournalEntry } from '@/domain/journal/types';
import { hasLocation } from '@/domain/journalView/clusterFinds';
import { useJournalExport } from '@/hooks/journal/useJournalExport';

interface ExportSheetProps {
  entries: JournalEntry[];
  isFiltered: boolean;
  onClose: () => void;
}

export function ExportSheet({ entries, isFiltered, onClose }: ExportSheetProps) {
  const { t } = useTranslation('journal');
  const {
    mutate: exportEntries,
    variables: requestedFormat,
    isPending,
    isError,
  } = useJournalExport(entries);
  const options = [
    { format: 'csv', count: entries.length },
    { format: 'gpx', count: entries.filter(hasLocation).length },
  ] as const;

  return (
    <Sheet visible title={t('export.title')} onClose={onClose}>
      <Banner tone="warning" icon="location" message={t('export.locationWarning')} />
      {isFiltered && <Banner message={t('export.filtered')} />}
      {options.map(({ format, count }) => (
        <Card key={format}>
          <Column>
            <AppText variant="heading">{t(`export.${format}.title`)}</AppText>
            <AppText variant="caption">{t(`export.${format}.description`, { count })}</AppText>
          </Column>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t(`export.${format}.action`)}
            loading={isPending && requestedFormat === format}
            disabled={isPending || count === 0}
            onPress={() => exportEntries(format)}
          />
        </Card>
      ))}
      {isError && <Banner tone="danger" message={t('storageFailed')} />}
    </Sheet>
  );
}
