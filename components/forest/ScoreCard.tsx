import { useTranslation } from 'react-i18next';

import { LIMITING_FACTOR_ICONS } from '@/components/score/LimitingFactorTags';
import { ScoreBadge } from '@/components/score/ScoreBadge';
import { AppText, Banner, Card, Column, Divider, Row } from '@/components/ui';
import type { PersonalizedForest } from '@/domain/saved/ownForestTypes';
import type { DayAssessment } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useFormatter } from '@/hooks/useFormatter';

import { ScoreBreakdown } from './ScoreBreakdown';

interface ScoreCardProps {
  day: DayAssessment;
  species: Species;
  forest: PersonalizedForest;
}

export function ScoreCard({
  day: { date, score, conditions, limitingFactors },
  species,
  forest,
}: ScoreCardProps) {
  const { t } = useTranslation('search');
  const { formatWeekdayAndDate } = useFormatter();
  const { label } = useBandAppearance()(score?.band);
  return (
    <Card>
      <Row gap="md" accessible testID="forest-score">
        <ScoreBadge score={score} size="large" />
        <Column fill>
          <AppText variant={score ? 'title' : 'heading'}>{label}</AppText>
          <AppText variant="caption">
            {score
              ? t('forest.scoreOn', { total: score.total, date: formatWeekdayAndDate(date) })
              : t('forest.noScore')}
          </AppText>
        </Column>
      </Row>
      {limitingFactors.map((factor) => (
        <Banner
          key={factor}
          tone="warning"
          icon={LIMITING_FACTOR_ICONS[factor]}
          title={t(`limitingFactors.${factor}.title`)}
          message={t(`limitingFactors.${factor}.message`)}
        />
      ))}
      {score && conditions && (
        <>
          <Divider />
          <ScoreBreakdown score={score} conditions={conditions} species={species} forest={forest} />
        </>
      )}
    </Card>
  );
}
