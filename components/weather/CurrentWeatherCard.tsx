import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Card, Column, Divider, FactRow, Icon, Row, UpdatedStamp } from '@/components/ui';
import { radii } from '@/constants/theme';
import { WEATHER_TTL_MS } from '@/domain/weather/limits';
import type { CellWeather } from '@/domain/weather/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { formatMeasurement } from './formatMeasurement';

/** A response can already be WEATHER_TTL_MS old when it arrives. */
const MAX_CURRENT_AGE_MS = 2 * WEATHER_TTL_MS;

interface CurrentWeatherCardProps {
  weather: CellWeather;
  isRefreshing: boolean;
}

export function CurrentWeatherCard({ weather, isRefreshing }: CurrentWeatherCardProps) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatPercent, formatRain, formatTemperature } = useFormatter();
  const ageMs = useCurrentTime() - Date.parse(weather.fetchedAt);
  const { tempC, humidityPct, precipMm } = weather.current;
  const title = t(ageMs < MAX_CURRENT_AGE_MS ? 'current.now' : 'current.lastKnown');

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Column fill>
          <AppText variant="section">{title}</AppText>
          <AppText variant="display">{formatMeasurement(tempC, formatTemperature)}</AppText>
          <UpdatedStamp timestamp={weather.fetchedAt} />
        </Column>
        <View style={[styles.iconCircle, { backgroundColor: colors.tone.info.background }]}>
          {isRefreshing ? (
            <ActivityIndicator color={colors.primary} accessibilityLabel={t('loading')} />
          ) : (
            <Icon
              name={precipMm ? 'rainy' : 'thermometer-outline'}
              size={40}
              color={colors.primary}
            />
          )}
        </View>
      </Row>
      <Divider />
      <FactRow
        icon="water-outline"
        label={t('current.humidity')}
        value={formatMeasurement(humidityPct, formatPercent)}
      />
      <FactRow
        icon="umbrella-outline"
        label={t('current.precipitation')}
        value={formatMeasurement(precipMm, formatRain)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderRadius: radii.pill,
  },
});
