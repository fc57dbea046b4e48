import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Divider, Icon, Row } from '@/components/ui';
import { checkDay } from '@/domain/scoring/dayChecks';
import type { SpeciesRequirements } from '@/domain/species/types';
import { countDaysBetween } from '@/domain/time/localDate';
import { getDailyWeather } from '@/domain/weather/snapshot';
import type { CellWeather } from '@/domain/weather/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { formatMeasurement } from './formatMeasurement';
import { RangeCheckTile } from './RangeCheckTile';

interface WeatherDayRowProps {
  title: string;
  date: string;
  weather: CellWeather;
  requirements: SpeciesRequirements;
}

export function WeatherDayRow({ title, date, weather, requirements }: WeatherDayRowProps) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatPercent, formatRain, formatTemperature } = useFormatter();
  const day = getDailyWeather(weather, date);
  const { rain, temperature, humidity } = checkDay(requirements, weather, date);
  const isRainWindowStored =
    countDaysBetween(weather.startDate, date) >= requirements.rainWindowDays;
  const rainColor = day.precipMm ? colors.primary : colors.textSecondary;

  return (
    <Column gap="sm" role="listitem" accessible>
      <Divider />
      <Row>
        <Column fill>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">
            {t('day.temperatures', {
              low: formatMeasurement(day.tempMinC, formatTemperature),
              high: formatMeasurement(day.tempMaxC, formatTemperature),
            })}
          </AppText>
        </Column>
        <Icon name={day.precipMm ? 'rainy' : 'umbrella-outline'} color={rainColor} />
        <AppText variant="heading" color={rainColor}>
          {formatMeasurement(day.precipMm, formatRain)}
        </AppText>
      </Row>
      <Row wrap gap="xs" style={styles.tiles}>
        {isRainWindowStored && (
          <RangeCheckTile
            label={t('day.rain.label', { dayCount: requirements.rainWindowDays })}
            valueText={formatMeasurement(rain.value, formatRain)}
            status={rain.status}
            statusText={t(`day.rain.${rain.status}`)}
          />
        )}
        <RangeCheckTile
          label={t('day.temperature.label')}
          valueText={formatMeasurement(temperature.value, (tempC) => formatTemperature(tempC, 1))}
          status={temperature.status}
          statusText={t(`day.temperature.${temperature.status}`)}
        />
        <RangeCheckTile
          label={t('day.humidity.label')}
          valueText={formatMeasurement(humidity.value, formatPercent)}
          status={humidity.status}
          statusText={t(`day.humidity.${humidity.status}`)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
