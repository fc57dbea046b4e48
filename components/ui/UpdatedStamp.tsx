import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from './AppText';

/** `timestamp` is ISO 8601. */
export function UpdatedStamp({ timestamp }: { timestamp: string }) {
  const { t } = useTranslation('common');
  const { formatTimestamp } = useFormatter();
  const currentTimeMs = useCurrentTime();
  return (
    <AppText variant="caption">
      {t('updated', { time: formatTimestamp(timestamp, currentTimeMs) })}
    </AppText>
  );
}
