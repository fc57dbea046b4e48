import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForestFinds } from '@/components/journal/ForestFinds';
import { DataCredits } from '@/components/results/DataCredits';
import { SeasonBanner } from '@/components/results/SeasonBanner';
import { ForestShortcuts } from '@/components/saved/ForestShortcuts';
import { OwnForestTypeCard } from '@/components/saved/OwnForestTypeCard';
import { WatchedSpeciesCard } from '@/components/saved/WatchedSpeciesCard';
import { DayStrip } from '@/components/score/DayStrip';
import { Banner, Screen } from '@/components/ui';
import type { ForestArea } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import { applyOwnForestType } from '@/domain/saved/ownForestTypes';
import { assessDates } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { getCellKey } from '@/domain/weather/cell';
import type { CellWeather } from '@/domain/weather/types';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useResultDates, type ResultWeather } from '@/hooks/search/useResultDates';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useOwnForestTypes } from '@/stores/forestTypeStore';
import { useSavedForest } from '@/stores/savedForestStore';

import { ForestActions } from './ForestActions';
import { ForestFacts } from './ForestFacts';
import { ScoreCard } from './ScoreCard';

interface ForestDetailProps {
  /** Without the user's own forest type. */
  mappedForest: ForestArea;
  species: Species;
  origin: Coordinates;
  weather: ResultWeather;
  credits: string[];
  initialDate?: string;
  status: ReactNode;
}

export function ForestDetail({
  mappedForest,
  species,
  origin,
  weather,
  credits,
  initialDate,
  status,
}: ForestDetailProps) {
  const { t } = useTranslation('search');
  const { getForestLabel } = useForestLabel();
  const { commonName } = useSpeciesText()(species);
  const { today, dates, selectedDate, selectDate } = useResultDates(origin, weather, initialDate);
  const forest = applyOwnForestType(mappedForest, useOwnForestTypes());
  const saved = useSavedForest(forest.id);

  const forestLabel = getForestLabel(forest, origin);
  const cellKey = getCellKey(forest.centroid);
  const cellWeather: CellWeather | null = weather.weatherCells[cellKey] ?? null;
  const days = assessDates(species, forest, cellWeather, dates);
  const selectedDay = days[dates.indexOf(selectedDate)];

  return (
    <Screen
      title={forestLabel}
      subtitle={t('forest.subtitle', { species: commonName })}
      footer={<ForestActions centroid={forest.centroid} speciesId={species.id} />}
    >
      <ForestShortcuts
        forestLabel={forestLabel}
        draft={{
          forest: mappedForest,
          speciesIds: [species.id],
          origin,
          searchedAt: weather.computedAt,
          weather: cellWeather,
          credits,
        }}
      />
      {status}
      {forest.access && (
        <Banner
          tone="danger"
          icon="lock-closed"
          title={t(`access.${forest.access}`)}
          message={t('access.message')}
        />
      )}
      {selectedDay.score?.inSeason === false && (
        <SeasonBanner species={species} date={selectedDate} lat={forest.centroid.lat} />
      )}
      <DayStrip
        days={days}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        timestamp={cellWeather?.fetchedAt ?? weather.computedAt}
      />
      <ScoreCard day={selectedDay} species={species} forest={forest} />
      <OwnForestTypeCard mappedForest={mappedForest} />
      {saved && <WatchedSpeciesCard saved={saved} />}
      <ForestFacts forest={forest} origin={origin} band={selectedDay.score?.band} />
      <ForestFinds forest={forest} />
      <Banner tone="neutral" message={t('forest.disclaimer')} />
      <DataCredits credits={credits} />
    </Screen>
  );
}
