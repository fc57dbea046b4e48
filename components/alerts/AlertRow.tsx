import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForestTags } from '@/components/forest/ForestTags';
import { ScoreBadge } from '@/components/score/ScoreBadge';
import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import { AppText, Card, Column, IconButton, IconCircle, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { AppAlert } from '@/domain/alerts/types';
import { getEntryTime } from '@/domain/journal/entryTime';
import type { JournalEntry } from '@/domain/journal/types';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const SYMBOL_SIZE = 48;

interface AlertRowProps {
  alert: AppAlert;
  onOpen: () => void;
  onDismiss: () => void;
}

interface AlertContent {
  title: string;
  message: string;
  accentColor: string;
  symbol: ReactNode;
}

export function AlertRow({ alert, onOpen, onDismiss }: AlertRowProps) {
  const { t } = useTranslation('alerts');
  const { title, message, accentColor, symbol } = useAlertContent(alert);
  return (
    <Card style={[styles.row, { borderLeftColor: accentColor }]}>
      <Touchable onPress={onOpen} style={styles.content}>
        {symbol}
        <Column fill gap="xs">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="label" style={styles.message}>
            {message}
          </AppText>
          {alert.kind === 'forest' && (
            <ForestTags
              access={alert.forecast.forest.access}
              limitingFactors={alert.day.limitingFactors}
            />
          )}
        </Column>
      </Touchable>
      <IconButton icon="close" size={20} label={t('dismiss', { title })} onPress={onDismiss} />
    </Card>
  );
}

function useAlertContent(alert: AppAlert): AlertContent {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const { formatWeekday, formatMonth, formatFullDate } = useFormatter();
  const { getForestLabel } = useForestLabel();
  const getText = useSpeciesText();
  const getAppearance = useBandAppearance();
  const formatFindDate = (entry: JournalEntry) => formatFullDate(getEntryTime(entry));

  switch (alert.kind) {
    case 'forest': {
      const { forecast, species, day } = alert;
      const band = getAppearance(day.score?.band);
      return {
        title: getForestLabel(forecast.forest, forecast.saved.origin),
        message: t(day.date === forecast.today ? 'forest.today' : 'forest.later', {
          species: getText(species).commonName,
          band: band.label,
          weekday: formatWeekday(day.date),
        }),
        accentColor: band.color,
        symbol: <ScoreBadge score={day.score} />,
      };
    }
    case 'season':
      return {
        title: t('season.title'),
        message: t('season.message', {
          species: getText(alert.species).commonName,
          month: formatMonth(alert.month),
        }),
        accentColor: colors.accent,
        symbol: <SpeciesThumbnail species={alert.species} size={SYMBOL_SIZE} />,
      };
    case 'unidentified':
      return {
        title: t('unidentified.title'),
        message: t('unidentified.message', { date: formatFindDate(alert.entry) }),
        accentColor: colors.primary,
        symbol: <IconCircle icon="camera" tone="info" diameter={SYMBOL_SIZE} />,
      };
    case 'syncFailure':
      return {
        title: t('syncFailure.title'),
        message: alert.entry
          ? t('syncFailure.message', { date: formatFindDate(alert.entry) })
          : t('syncFailure.deletion'),
        accentColor: colors.danger,
        symbol: <IconCircle icon="cloud-alert" tone="danger" diameter={SYMBOL_SIZE} />,
      };
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: radii.row, borderLeftWidth: 5 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
  },
  message: { fontWeight: '400' },
});
