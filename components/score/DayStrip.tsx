import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, Touchable, UpdatedStamp } from '@/components/ui';
import { MIN_TARGET_SIZE, radii } from '@/constants/theme';
import { countFavourableResults, findBestDay, type ScoredDay } from '@/domain/scoring/week';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { ScoreBadge } from './ScoreBadge';

type DatedDay = ScoredDay & { date: string };

interface DayStripProps {
  days: DatedDay[];
  today: string;
  selectedDate?: string;
  onSelectDate: (date: string) => void;
  /** When the weather behind the scores was fetched, ISO 8601. */
  timestamp: string;
}

/** One score per day, with the best day named below. */
export function DayStrip({ days, today, selectedDate, onSelectDate, timestamp }: DayStripProps) {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const { formatWeekday, formatShortWeekday, formatShortDate } = useFormatter();
  const getAppearance = useBandAppearance();
  const bestDay = findBestDay(days);

  function getDayName(date: string, formatName: (date: string) => string): string {
    if (date === today) return t('common:today');
    // The weekday of a past date would read as the coming one.
    return date < today ? formatShortDate(date) : formatName(date);
  }

  function describeBestDay(day: DatedDay): string {
    if (day.date < today) return t('week.expired');
    const forestCount = countFavourableResults(day);
    return t(forestCount > 1 ? 'week.bestDayWithCount' : 'week.bestDay', {
      day: getDayName(day.date, formatWeekday),
      forestCount,
    });
  }

  return (
    <Column gap="xs">
      <ScrollView
        horizontal
        role="radiogroup"
        accessibilityLabel={t('week.label')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {days.map(({ date, score }) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            aria-label={[
              getDayName(date, formatWeekday),
              score?.total,
              getAppearance(score?.band).label,
            ]
              .filter((part) => part !== undefined)
              .join(', ')}
            onPress={() => onSelectDate(date)}
            style={[
              styles.day,
              {
                backgroundColor: colors.card,
                borderColor: date === selectedDate ? colors.primary : colors.divider,
              },
            ]}
          >
            <AppText
              variant="caption"
              color={date === selectedDate ? colors.primary : colors.heading}
              style={styles.dayName}
            >
              {getDayName(date, formatShortWeekday)}
            </AppText>
            <ScoreBadge score={score} size="small" />
          </Touchable>
        ))}
      </ScrollView>
      <Row wrap style={styles.footer}>
        {bestDay && (
          <Row gap="xs" style={styles.bestDay}>
            <Icon name={bestDay.date < today ? 'time' : 'star'} size={15} />
            <AppText variant="label" color={colors.heading}>
              {describeBestDay(bestDay)}
            </AppText>
          </Row>
        )}
        <UpdatedStamp timestamp={timestamp} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: 3 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderWidth: 2,
    borderRadius: radii.row,
  },
  footer: { justifyContent: 'space-between', rowGap: 0 },
  bestDay: { maxWidth: '100%' },
  dayName: { fontWeight: '700' },
});
