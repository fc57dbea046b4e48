import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column } from '@/components/ui';
import type { SpeciesRequirements } from '@/domain/species/types';
import { getRainHistory } from '@/domain/weather/rainHistory';
import type { CellWeather } from '@/domain/weather/types';
import { useFormatter } from '@/hooks/useFormatter';

import { RainChart } from './RainChart';
import { WeatherDayList } from './WeatherDayList';

interface RainHistoryCardProps {
  weather: CellWeather;
  requirements: SpeciesRequirements;
}

export function RainHistoryCard({ weather, requirements }: RainHistoryCardProps) {
  const { t } = useTranslation('weather');
  const { formatRain, formatShortDate, rainSymbol } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { days, totalMm } = getRainHistory(weather);
  const datesNewestFirst = days.map((day) => day.date).reverse();

  return (
    <Card>
      <Column>
        <AppText variant="heading">
          {totalMm === null
            ? t('history.incomplete')
            : t('history.total', { amount: formatRain(totalMm) })}
        </AppText>
        <AppText variant="caption">
          {t('history.range', {
            start: formatShortDate(days[0].date),
            end: formatShortDate(datesNewestFirst[0]),
            unit: rainSymbol,
          })}
        </AppText>
        <RainChart days={days} />
        <Button
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'history.hideDays' : 'history.showDays')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Column>
      {isExpanded && (
        <WeatherDayList
          label={t('history.title')}
          dates={datesNewestFirst}
          weather={weather}
          requirements={requirements}
        />
      )}
    </Card>
  );
}
