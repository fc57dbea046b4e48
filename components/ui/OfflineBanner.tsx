import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

/** Renders only while offline. `message` says what still works. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="cloud-offline" title={t('offline')} message={message} />;
}
