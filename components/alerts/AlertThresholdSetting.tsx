import { useTranslation } from 'react-i18next';

import { AppText, Card, ChipGroup, FieldError } from '@/components/ui';
import { ALERT_THRESHOLDS, type AlertThreshold } from '@/domain/alerts/types';
import { BAND_MINIMUMS, getBand } from '@/domain/scoring/score';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { setAlertThreshold, useAlertThreshold } from '@/stores/alertStore';

export function AlertThresholdSetting() {
  const { t } = useTranslation(['alerts', 'common']);
  const currentThreshold = useAlertThreshold();
  const { runAction, errorMessage } = useStorageAction();

  function getOptionLabel(threshold: AlertThreshold): string {
    const isAboveBands = threshold > BAND_MINIMUMS.favourable;
    const band = isAboveBands ? t('threshold.top') : t(`common:bands.${getBand(threshold)}`);
    return t('threshold.option', { band, threshold });
  }

  return (
    <Card>
      <AppText variant="section">{t('title')}</AppText>
      <AppText>{t('threshold.label')}</AppText>
      <ChipGroup
        compact
        label={t('threshold.label')}
        options={ALERT_THRESHOLDS.map((value) => ({ value, label: getOptionLabel(value) }))}
        value={currentThreshold}
        onChange={(threshold) => runAction(() => setAlertThreshold(threshold))}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      <AppText variant="caption">{t('threshold.hint')}</AppText>
    </Card>
  );
}
