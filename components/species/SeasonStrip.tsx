import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Icon, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getLocalSeasonMonths } from '@/domain/scoring/season';
import { useSeasonContext } from '@/hooks/species/useSeasonContext';
import { useTheme } from '@/hooks/useTheme';

export function SeasonStrip({ seasonMonths }: { seasonMonths: number[] }) {
  const { t, i18n } = useTranslation('species');
  const { colors } = useTheme();
  const { date, lat } = useSeasonContext();
  const localMonths = getLocalSeasonMonths(seasonMonths, lat);
  const currentMonthIndex = moment(date).month();
  const months = moment
    .localeData(i18n.language)
    .months()
    .map((name, index) => ({ name, isInSeason: localMonths.includes(index + 1) }));
  const seasonMonthNames = localMonths.map((month) => months[month - 1].name).join(', ');

  return (
    <Column>
      <Row
        accessible
        role="img"
        aria-label={t('season.months', { months: seasonMonthNames })}
        style={styles.strip}
      >
        {months.map(({ name, isInSeason }, index) => (
          <View key={name} style={styles.month}>
            <View
              style={[styles.cell, { backgroundColor: isInSeason ? colors.primary : colors.inset }]}
            >
              <AppText
                variant={isInSeason ? 'label' : 'caption'}
                color={isInSeason ? colors.onPrimary : colors.textSecondary}
                maxFontSizeMultiplier={1.2}
              >
                {name[0].toUpperCase()}
              </AppText>
            </View>
            {index === currentMonthIndex && <Icon name="caret-up" size={14} />}
          </View>
        ))}
      </Row>
      <AppText variant="label">
        {t(months[currentMonthIndex].isInSeason ? 'season.inSeason' : 'season.outOfSeason')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start', gap: 2 },
  month: { flex: 1, alignItems: 'center' },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 36,
    borderRadius: spacing.xs,
  },
});
