import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataCredits } from '@/components/results/DataCredits';
import { SeasonBanner } from '@/components/results/SeasonBanner';
import { DayStrip } from '@/components/score/DayStrip';
import { Banner, Screen } from '@/components/ui';
import type { ForestArea } from '@/domain/forests/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import { assessForest, measureCell } from '@/domain/scoring/assessment';
import type { Species } from '@/domain/species/types';
import { getCellKey } from '@/domain/weather/cell';
import type { CellWeather } from '@/domain/weather/types';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useResultDates, type ResultWeather } from '@/hooks/search/useResultDates';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { ForestActions } from './ForestActions';
import { ForestFacts } from './ForestFacts';
import { ScoreCard } from './ScoreCard';

interface ForestDetailProps {
  forest: ForestArea;
  species: Species;
  origin: Coordinates | null;
  weather: ResultWeather;
  credits: string[];
  initialDate?: string;
  status: ReactNode;
}

export function ForestDetail({
  forest,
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
  const { today, dates, selectedDate, selectDate } = useResultDates(
    origin ?? forest.centroid,
    weather,
    initialDate,
  );

  const cellKey = getCellKey(forest.centroid);
  const cellWeather: CellWeather | undefined = weather.weatherCells[cellKey];
  const days = dates.map((date) => ({
    date,
    ...assessForest(species, forest.forestType, measureCell(species, cellKey, cellWeather, date)),
  }));
  const selectedDay = days[dates.indexOf(selectedDate)];

  return (
    <Screen
      title={getForestLabel(forest, origin)}
      subtitle={t('forest.subtitle', { species: commonName })}
      footer={<ForestActions centroid={forest.centroid} speciesId={species.id} />}
    >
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
      <ScoreCard day={selectedDay} species={species} forestType={forest.forestType} />
      <ForestFacts forest={forest} origin={origin} band={selectedDay.score?.band} />
      <Banner tone="neutral" message={t('forest.disclaimer')} />
      <DataCredits credits={credits} />
    </Screen>
  );
}
