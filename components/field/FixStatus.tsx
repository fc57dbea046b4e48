import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, Button, Tag } from '@/components/ui';
import type { PositionWatch } from '@/hooks/field/usePositionWatch';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';

/** Says how far the position on screen can be trusted, or why there is none. */
export function FixStatus({
  watch: { status, fix, quality, restartWatch },
}: {
  watch: PositionWatch;
}) {
  const { t } = useTranslation(['field', 'common']);
  const { formatDistance, formatTimestamp } = useFormatter();
  const currentTimeMs = useCurrentTime();

  if (status !== 'watching') {
    return (
      <Banner tone="warning" title={t(`fix.${status}`)} message={t(`fix.${status}Hint`)}>
        {status !== 'unavailable' && (
          <Button
            variant="secondary"
            label={t('common:actions.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={restartWatch}
        />
      </Banner>
    );
  }
  if (!fix) return <Banner icon="locate" title={t('fix.waiting')} message={t('fix.waitingHint')} />;
  if (quality === 'stale') {
    const time = formatTimestamp(fix.timeMs, currentTimeMs);
    return (
      <Banner
        tone="warning"
        icon="time"
        title={t('fix.stale')}
        message={t('fix.staleHint', { time })}
      />
    );
  }
  if (fix.accuracyMeters === null) {
    return <Banner tone="warning" title={t('fix.poor')} message={t('fix.unknownHint')} />;
  }
  const accuracy = formatDistance(fix.accuracyMeters / 1000);
  if (quality === 'poor') {
    return (
      <Banner tone="warning" title={t('fix.poor')} message={t('fix.poorHint', { accuracy })} />
    );
  }
  return <Tag tone="info" icon="locate" label={t('fix.good', { accuracy })} />;
}
