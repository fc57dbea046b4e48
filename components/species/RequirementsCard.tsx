import { useTranslation } from 'react-i18next';

import { AppText, Card, FactRow } from '@/components/ui';
import type { Species } from '@/domain/species/types';
import { useFormatter } from '@/hooks/useFormatter';

export function RequirementsCard({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const { formatRain, formatTemperatureRange, formatPercent } = useFormatter();
  return (
    <Card>
      <AppText variant="section">{t('requirements.title')}</AppText>
      <FactRow
        icon="rainy-outline"
        label={t('requirements.rain', { dayCount: species.rainWindowDays })}
        value={t('requirements.minimum', { value: formatRain(species.minRainMm) })}
      />
      <FactRow
        icon="thermometer-outline"
        label={t('requirements.temperature')}
        value={formatTemperatureRange(species.tempMinC, species.tempMaxC)}
      />
      <FactRow
        icon="water-outline"
        label={t('requirements.humidity')}
        value={t('requirements.minimum', { value: formatPercent(species.humidityMinPct) })}
      />
      <AppText variant="caption">
        {t(`requirements.basis.${species.requirementsBasis.kind}`)}
      </AppText>
    </Card>
  );
}
