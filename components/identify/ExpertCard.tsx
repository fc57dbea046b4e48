import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card } from '@/components/ui';
import type { IdentificationResult } from '@/domain/identify/types';
import type { Specimen } from '@/hooks/identify/specimen';
import { useExpertReport } from '@/hooks/identify/useExpertReport';

export function ExpertCard({
  specimen,
  result,
}: {
  specimen: Specimen;
  result: IdentificationResult;
}) {
  const { t } = useTranslation('identify');
  const report = useExpertReport(specimen, result);
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('expert.title')}
      </AppText>
      <AppText>{t('expert.message')}</AppText>
      {report.isError && <Banner tone="warning" message={t('expert.failed')} />}
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('expert.action')}
        loading={report.isPending}
        onPress={() => report.mutate()}
      />
    </Card>
  );
}
