import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';
import type { SpeciesRequirements } from '@/domain/species/types';
import { getLocalDate } from '@/domain/time/localDate';
import type { CellWeather } from '@/domain/weather/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';

import { WeatherDayRow } from './WeatherDayRow';

interface WeatherDayListProps {
  label: string;
  dates: string[];
  weather: CellWeather;
  requirements: SpeciesRequirements;
}

export function WeatherDayList({ label, dates, weather, requirements }: WeatherDayListProps) {
  const { t } = useTranslation('common');
  const { formatWeekdayAndDate } = useFormatter();
  const today = getLocalDate(useCurrentTime(), weather.utcOffsetSeconds);
  return (
    <Column gap="md" role="list" aria-label={label}>
      {dates.map((date) => (
        <WeatherDayRow
          key={date}
          title={date === today ? t('today') : formatWeekdayAndDate(date)}
          date={date}
          weather={weather}
          requirements={requirements}
        />
      ))}
    </Column>
  );
}
