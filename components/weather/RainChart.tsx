import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { spacing } from '@/constants/theme';
import type { DailyWeather } from '@/domain/weather/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const CHART_HEIGHT = 180;
/** Lower bound of the axis maximum, so that 0.2 mm does not fill the chart. */
const MIN_AXIS_RANGE_MM = 10;

export function RainChart({ days }: { days: DailyWeather[] }) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { convertRain, formatNumber, formatShortDate, rainSymbol } = useFormatter();
  const [width, setWidth] = useState(0);

  const bars = days.map(({ date, precipMm }) => ({
    label: formatShortDate(date),
    amount: precipMm === null ? null : convertRain(precipMm),
  }));
  const axisMaximumMm = Math.max(MIN_AXIS_RANGE_MM, ...days.flatMap((day) => day.precipMm ?? []));

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={bars}
          xKey="label"
          yKey="amount"
          width={width}
          height={CHART_HEIGHT}
          yDomain={{ min: 0, max: convertRain(axisMaximumMm), nice: true }}
          barRadius={3}
          barWidthRatio={0.85}
          formatYLabel={(amount) => formatNumber(amount, 2)}
          accessibilityLabel={t('history.chartLabel', { unit: rainSymbol })}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.divider,
            mutedText: colors.textSecondary,
            series: [colors.primary],
            typography: { axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the chart's built-in padding.
  container: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm },
});
