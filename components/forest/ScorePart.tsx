import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, ProgressBar, Row, type IconName } from '@/components/ui';
import { getBand, MAX_POINTS } from '@/domain/scoring/score';
import type { Score } from '@/domain/scoring/types';
import { useTheme } from '@/hooks/useTheme';

interface ScorePartProps {
  score: Score;
  part: keyof typeof MAX_POINTS;
  icon: IconName;
  actual: string;
  requirement: string;
  note?: string;
}

export function ScorePart({ score, part, icon, actual, requirement, note }: ScorePartProps) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const label = t(`breakdown.${part}`);
  const points = score[part];
  const maxPoints = MAX_POINTS[part];
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row>
        <Icon name={icon} size={18} color={colors.primary} />
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="heading">{`${points}/${maxPoints}`}</AppText>
      </Row>
      <ProgressBar
        value={points}
        max={maxPoints}
        label={label}
        color={colors.band[getBand((100 * points) / maxPoints)]}
      />
      <Row wrap style={styles.values}>
        <AppText variant="caption" color={colors.text} style={styles.actual}>
          {actual}
        </AppText>
        <AppText variant="caption">{requirement}</AppText>
      </Row>
      {note && <AppText variant="caption">{note}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  values: { justifyContent: 'space-between', rowGap: 0 },
  actual: { fontWeight: '700' },
});
