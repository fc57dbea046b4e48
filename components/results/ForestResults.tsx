import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStrip } from '@/components/score/DayStrip';
import { AppText, Column, ListScreen, SegmentedTabs } from '@/components/ui';
import { getResultTimestamp } from '@/domain/planning/resultDates';
import { encodeSearchParams } from '@/domain/planning/searchParams';
import type { SearchRequest, SearchResponse } from '@/domain/search/types';
import type { Species } from '@/domain/species/types';
import { useDistantSearch } from '@/hooks/search/useForestSearch';
import { useRankedForests } from '@/hooks/search/useRankedForests';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useFormatter } from '@/hooks/useFormatter';

import { DataCredits } from './DataCredits';
import { ForestRow } from './ForestRow';
import { ReachBanner } from './ReachBanner';
import { ResultsMap } from './ResultsMap';
import { SeasonBanner } from './SeasonBanner';

const TABS = ['map', 'list'] as const;

interface ForestResultsProps {
  request: SearchRequest;
  species: Species;
  /** Holds at least one forest. */
  response: SearchResponse;
  status: ReactNode;
}

export function ForestResults({ request, species, response, status }: ForestResultsProps) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatter();
  const { commonName } = useSpeciesText()(species);
  const [tab, setTab] = useState<(typeof TABS)[number]>('map');
  const { origin } = request;
  const distantSearch = useDistantSearch(request);
  const { today, days, selectedDate, selectDate, results, distantResults } = useRankedForests(
    species,
    origin,
    response,
    distantSearch.data,
  );
  const isOutOfSeason = results.every(({ score }) => score?.inSeason === false);

  const openForest = useCallback(
    (id: string) =>
      router.navigate({
        pathname: '/forest/[id]',
        params: { ...encodeSearchParams(request), id, date: selectedDate },
      }),
    [request, selectedDate],
  );
  const reachBanner = response.reachKm !== null && (
    <ReachBanner reachKm={response.reachKm} distantSearch={distantSearch} />
  );

  return (
    <ListScreen
      title={commonName}
      subtitle={t(response.reachKm === null ? 'results.summary' : 'results.truncatedSummary', {
        count: results.length,
        radius: formatDistance(request.radiusKm),
      })}
      header={
        <>
          {status}
          {isOutOfSeason && <SeasonBanner species={species} date={selectedDate} lat={origin.lat} />}
          <DayStrip
            days={days}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={selectDate}
            timestamp={getResultTimestamp(response)}
          />
          <SegmentedTabs
            label={t('results.view')}
            options={TABS.map((value) => ({ value, icon: value, label: t(`results.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'list' && reachBanner}
          {tab === 'list' && distantResults.length > 0 && (
            <>
              <AppText variant="section">{t('distant.title')}</AppText>
              {distantResults.map((result) => (
                <ForestRow
                  key={result.forest.id}
                  result={result}
                  origin={origin}
                  onPress={openForest}
                />
              ))}
              <AppText variant="section">{t('distant.nearbyTitle')}</AppText>
            </>
          )}
        </>
      }
      // The map replaces the rows, so that the header stays mounted when the tab changes.
      data={tab === 'list' ? results : []}
      ListEmptyComponent={
        <ResultsMap
          origin={origin}
          results={results}
          distantResults={distantResults}
          onOpenForest={openForest}
        />
      }
      // Keyed by rank, so that another day's order updates the mounted rows instead of replacing them.
      keyExtractor={(_result, index) => String(index)}
      renderItem={({ item }) => <ForestRow result={item} origin={origin} onPress={openForest} />}
      ListFooterComponent={
        <Column gap="md">
          {tab === 'map' && reachBanner}
          <DataCredits credits={[...response.credits, ...(distantSearch.data?.credits ?? [])]} />
        </Column>
      }
    />
  );
}
