import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';

export function SavedBanner() {
  const { t } = useTranslation('identify');
  return (
    <Banner icon="book" title={t('saved')}>
      <Button
        variant="secondary"
        label={t('openJournal')}
        onPress={() => router.navigate('/journal')}
      />
    </Banner>
  );
}
