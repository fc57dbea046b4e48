import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { AppText, Banner, Column, ProgressBar, RetryButton, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOfflinePhotos } from '@/hooks/species/useOfflinePhotos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { retryPhotoDownload } from '@/stores/offlinePhotoStore';

export function OfflinePhotosSetting() {
  const { t } = useTranslation('species');
  const { colors } = useTheme();
  const { isEnabled, setEnabled, hasChangeFailed, ...progress } = useOfflinePhotos();

  return (
    <Column gap="sm">
      <Row gap="md">
        <Column fill>
          <AppText variant="heading">{t('offlinePhotos.title')}</AppText>
          <AppText variant="caption">{t('offlinePhotos.description')}</AppText>
        </Column>
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={t('offlinePhotos.title')}
          value={isEnabled}
          onValueChange={(shouldEnable) => setEnabled(shouldEnable)}
          hitSlop={spacing.md}
          thumbColor={colors.onImage}
          trackColor={{ true: colors.primary, false: colors.border }}
        />
      </Row>
      {hasChangeFailed && <Banner tone="warning" message={t('offlinePhotos.changeFailed')} />}
      {isEnabled && <DownloadProgress {...progress} />}
    </Column>
  );
}

interface DownloadProgressProps {
  savedCount: number;
  totalCount: number;
  hasDownloadFailed: boolean;
}

function DownloadProgress({ savedCount, totalCount, hasDownloadFailed }: DownloadProgressProps) {
  const { t } = useTranslation('species');
  const isOnline = useIsOnline();
  if (totalCount === 0) return <AppText variant="caption">{t('offlinePhotos.none')}</AppText>;

  const label = t('offlinePhotos.progress', { savedCount, totalCount });
  return (
    <>
      <ProgressBar value={savedCount} max={totalCount} label={label} />
      <AppText variant="caption">{label}</AppText>
      {hasDownloadFailed && !isOnline && <Banner message={t('offlinePhotos.paused')} />}
      {hasDownloadFailed && isOnline && (
        <Banner tone="warning" message={t('offlinePhotos.downloadFailed')}>
          <RetryButton onPress={retryPhotoDownload} />
        </Banner>
      )}
    </>
  );
}
