import { useTranslation } from 'react-i18next';

import { AppText, Banner, Card, Column } from '@/components/ui';
import { isInSeason } from '@/domain/scoring/season';
import { listWeekDates } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { getCellCenter } from '@/domain/weather/cell';
import { getFetchDate } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useFormatter } from '@/hooks/useFormatter';

import { WeatherDayList } from './WeatherDayList';

export function ForecastCard({ weather, species }: { weather: CellWeather; species: Species }) {
  const { t } = useTranslation('weather');
  const { formatPercent, formatRain, formatTemperatureRange } = useFormatter();
  const getSpeciesText = useSpeciesText();
  const dates = listWeekDates(getFetchDate(weather));
  const { lat } = getCellCenter(weather.cellKey);
  const hasDayInSeason = dates.some((date) => isInSeason(species.seasonMonths, date, lat));

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading">{getSpeciesText(species).commonName}</AppText>
        <AppText>
          {t('forecast.requirements', {
            rain: formatRain(species.minRainMm),
            count: species.rainWindowDays,
            temperatures: formatTemperatureRange(species.tempMinC, species.tempMaxC),
            humidity: formatPercent(species.humidityMinPct),
          })}
        </AppText>
      </Column>
      {!hasDayInSeason && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('forecast.outOfSeason')}
          message={t('forecast.outOfSeasonMessage')}
        />
      )}
      <WeatherDayList
        label={t('forecast.title')}
        dates={dates}
        weather={weather}
        requirements={species}
      />
    </Card>
  );
}
