import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Icon, Row, UpdatedStamp } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { SpeciesForecast } from '@/domain/saved/forecast';
import type { DayAssessment } from '@/domain/scoring/week';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const MIN_BAR_HEIGHT = 22;
const BAR_HEIGHT_PER_POINT = 0.36;
/** Seven columns have no room for more. */
const MAX_FONT_SCALE = 1.15;

interface WeekChartProps {
  forecast: SpeciesForecast;
  today: string;
  /** When the weather behind the scores was fetched, ISO 8601. */
  timestamp: string;
}

/** Unlike DayStrip it has no controls, so all seven days fit a card on the narrowest phone. */
export function WeekChart({ forecast: { days, bestDay }, today, timestamp }: WeekChartProps) {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const { formatWeekday } = useFormatter();
  const getAppearance = useBandAppearance();

  function getSummary(): string {
    if (bestDay) {
      const day = bestDay.date === today ? t('common:today') : formatWeekday(bestDay.date);
      return t('week.bestDay', { day });
    }
    const [{ date, score }] = days;
    if (date < today) return t('week.expired');
    return score?.inSeason === false
      ? t('availability.outOfSeason')
      : getAppearance(score?.band).label;
  }

  return (
    <Column gap="sm">
      <Row style={styles.chart}>
        {days.map((day) => (
          <DayBar key={day.date} day={day} isBest={day === bestDay} />
        ))}
      </Row>
      <Row wrap style={styles.summary}>
        <Row gap="xs">
          {bestDay && <Icon name="star" size={15} />}
          <AppText variant="label" color={colors.heading}>
            {getSummary()}
          </AppText>
        </Row>
        <UpdatedStamp timestamp={timestamp} />
      </Row>
    </Column>
  );
}

function DayBar({ day: { date, score }, isBest }: { day: DayAssessment; isBest: boolean }) {
  const { colors } = useTheme();
  const { formatShortWeekday } = useFormatter();
  const { color, textColor } = useBandAppearance()(score?.band);
  const height = MIN_BAR_HEIGHT + (score?.total ?? 0) * BAR_HEIGHT_PER_POINT;
  return (
    <Column fill gap="xs" style={[styles.day, isBest && { backgroundColor: colors.inset }]}>
      <AppText
        centered
        variant="caption"
        color={isBest ? colors.heading : colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isBest && styles.bestDayName}
      >
        {formatShortWeekday(date)}
      </AppText>
      <View style={[styles.bar, { minHeight: height, backgroundColor: color }]}>
        <AppText centered variant="label" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {score?.total ?? '–'}
        </AppText>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 0, alignItems: 'stretch' },
  day: { justifyContent: 'space-between', paddingVertical: spacing.xs, borderRadius: radii.button },
  bestDayName: { fontWeight: '700' },
  bar: { justifyContent: 'flex-end', marginHorizontal: 3, paddingBottom: 2, borderRadius: 7 },
  summary: { justifyContent: 'space-between', rowGap: 0 },
});
