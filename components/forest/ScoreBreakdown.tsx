import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';
import type { PersonalizedForest } from '@/domain/saved/ownForestTypes';
import { HUMIDITY_WINDOW_DAYS, TEMPERATURE_WINDOW_DAYS } from '@/domain/scoring/conditions';
import type { Conditions, Score } from '@/domain/scoring/types';
import type { Species } from '@/domain/species/types';
import { useForestTypeLabel } from '@/hooks/saved/useForestTypeLabel';
import { useFormatter } from '@/hooks/useFormatter';

import { ScorePart } from './ScorePart';

interface ScoreBreakdownProps {
  score: Score;
  conditions: Conditions;
  species: Species;
  forest: PersonalizedForest;
}

export function ScoreBreakdown({ score, conditions, species, forest }: ScoreBreakdownProps) {
  const { t } = useTranslation(['search', 'common']);
  const { formatRain, formatTemperature, formatTemperatureRange, formatPercent } = useFormatter();
  const getTypeLabel = useForestTypeLabel();
  const rainSplit = t('breakdown.rainSplit', {
    fallen: formatRain(conditions.fallenRainMm),
    forecast: formatRain(conditions.forecastRainMm),
  });
  return (
    <Column gap="lg">
      <ScorePart
        score={score}
        part="rainPts"
        icon="rainy"
        actual={t('breakdown.sum', {
          value: formatRain(conditions.rainMm),
          count: species.rainWindowDays,
        })}
        requirement={t('breakdown.needsAtLeast', { value: formatRain(species.minRainMm) })}
        note={rainSplit}
      />
      <ScorePart
        score={score}
        part="tempPts"
        icon="thermometer"
        actual={t('breakdown.mean', {
          value: formatTemperature(conditions.meanTempC, 1),
          dayCount: TEMPERATURE_WINDOW_DAYS,
        })}
        requirement={t('breakdown.needs', {
          value: formatTemperatureRange(species.tempMinC, species.tempMaxC),
        })}
      />
      <ScorePart
        score={score}
        part="humidityPts"
        icon="water"
        actual={t('breakdown.mean', {
          value: formatPercent(conditions.meanHumidityPct),
          dayCount: HUMIDITY_WINDOW_DAYS,
        })}
        requirement={t('breakdown.needsAtLeast', { value: formatPercent(species.humidityMinPct) })}
      />
      <ScorePart
        score={score}
        part="forestPts"
        icon="forest"
        actual={getTypeLabel(forest)}
        requirement={t('breakdown.growsIn', {
          value: species.forestTypes.map((type) => t(`common:forestTypes.${type}`)).join(', '),
        })}
      />
    </Column>
  );
}
