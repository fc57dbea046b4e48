import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, EmptyState, ListScreen } from '@/components/ui';
import { hasLocation } from '@/domain/journalView/clusterFinds';

import { EntryRow } from './EntryRow';
import { FindsMap } from './FindsMap';
import type { JournalTabProps } from './journalTab';

/** Pressing a marker narrows the map, and the list below it, to that marker's finds. */
export function MapTab({ entries, header, screenProps }: JournalTabProps) {
  const { t } = useTranslation('journal');
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const locatedEntries = useMemo(() => entries.filter(hasLocation), [entries]);
  const visibleEntries = useMemo(() => {
    const selectedEntries = locatedEntries.filter(({ id }) => selectedIds.has(id));
    return selectedEntries.length > 0 ? selectedEntries : locatedEntries;
  }, [locatedEntries, selectedIds]);
  const unlocatedCount = entries.length - locatedEntries.length;

  const mapSection =
    locatedEntries.length === 0 ? (
      <EmptyState icon="map-outline" title={t('map.emptyTitle')} message={t('map.emptyMessage')} />
    ) : (
      <>
        <FindsMap
          entries={visibleEntries}
          onClusterPress={(cluster) => setSelectedIds(new Set(cluster.map(({ id }) => id)))}
        />
        {visibleEntries.length < locatedEntries.length && (
          <Button
            variant="secondary"
            icon="expand"
            label={t('map.showAll')}
            onPress={() => setSelectedIds(new Set())}
          />
        )}
        {unlocatedCount > 0 && (
          <AppText variant="caption">{t('map.unlocated', { count: unlocatedCount })}</AppText>
        )}
      </>
    );

  return (
    <ListScreen
      {...screenProps}
      header={
        <>
          {header}
          {entries.length > 0 && mapSection}
        </>
      }
      data={visibleEntries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}
