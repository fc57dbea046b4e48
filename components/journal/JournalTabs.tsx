import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, SegmentedTabs } from '@/components/ui';
import type { JournalEntry } from '@/domain/journal/types';
import { countNamedSpecies } from '@/domain/journalView/summary';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { useJournalActions } from '@/hooks/journalSync/useJournalActions';

import { AddFindButton } from './AddFindButton';
import { DraftList } from './DraftList';
import { ExportSheet } from './ExportSheet';
import { JournalSearchBar } from './JournalSearchBar';
import type { JournalTabProps } from './journalTab';
import { ListTab } from './ListTab';
import { MapTab } from './MapTab';
import { SummaryTab } from './SummaryTab';
import { SyncNotices } from './SyncNotices';

const TABS = ['list', 'map', 'summary'] as const;

export function JournalTabs({ userId, entries }: { userId: string; entries: JournalEntry[] }) {
  const { t } = useTranslation('journal');
  const [tab, setTab] = useState<(typeof TABS)[number]>('list');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const filterState = useJournalFilter(entries);
  const { matchingEntries } = filterState;
  const refresh = useMutation({ mutationFn: useJournalActions().syncNow });
  const speciesCount = useMemo(() => countNamedSpecies(entries), [entries]);

  function showSpeciesFinds(speciesKey: string): void {
    filterState.updateFilter({ speciesKey });
    setTab('list');
  }

  const tabProps: JournalTabProps = {
    entries: matchingEntries,
    header: (
      <>
        <SyncNotices />
        <DraftList userId={userId} />
        <JournalSearchBar filterState={filterState} />
        <SegmentedTabs
          label={t('tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {matchingEntries.length === 0 && (
          <EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />
        )}
      </>
    ),
    screenProps: {
      title: t('title'),
      subtitle: `${t('findCount', { count: entries.length })} · ${t('speciesCount', { count: speciesCount })}`,
      titleAction: (
        <IconButton
          icon="share-outline"
          label={t('export.title')}
          onPress={() => setIsExportVisible(true)}
        />
      ),
      // An active filter could hide the new find.
      footer: <AddFindButton onOpen={filterState.clearFilters} />,
      refreshing: refresh.isPending,
      onRefresh: () => refresh.mutate(),
    },
  };

  return (
    <>
      {tab === 'list' && <ListTab {...tabProps} />}
      {tab === 'map' && <MapTab {...tabProps} />}
      {tab === 'summary' && <SummaryTab {...tabProps} onSpeciesPress={showSpeciesFinds} />}
      {isExportVisible && (
        <ExportSheet
          entries={matchingEntries}
          isFiltered={filterState.isFiltering}
          onClose={() => setIsExportVisible(false)}
        />
      )}
    </>
  );
}
