import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, Button, Card, ProgressBar } from '@/components/ui';
import type { AnalysisProgress } from '@/domain/identify/analysisSession';

import { IdentifyPage } from './IdentifyPage';
import { SpecimenPhotos } from './SpecimenPhotos';

const PHOTO_HEIGHT_RATIO = 0.28;

export function ProgressPage({
  fileKeys,
  progress,
}: {
  fileKeys: string[];
  progress: AnalysisProgress;
}) {
  const { t } = useTranslation('identify');
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const photoCount = fileKeys.length;
  const uploadedCount = progress.status === 'uploading' ? progress.photoIndex : photoCount;
  const label = t(`progress.${progress.status}`, { number: uploadedCount + 1, photoCount });
  return (
    <IdentifyPage actions={<Button loading label={t('analyse')} />}>
      <Card>
        <SpecimenPhotos fileKeys={fileKeys} height={photoHeight} />
        <AppText variant="heading" role="status" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar value={uploadedCount} max={photoCount + 1} label={label} />
        <AppText variant="caption">{t('progress.hint')}</AppText>
      </Card>
    </IdentifyPage>
  );
}
