import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui';

export function DataCredits({ credits }: { credits: string[] }) {
  const { t } = useTranslation('weather');
  return <AppText variant="caption">{[...new Set(credits), t('credit')].join(' · ')}</AppText>;
}
