import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function PoisoningButton() {
  const { t } = useTranslation('poisoning');
  return (
    <Button
      variant="danger"
      icon="medkit"
      label={t('title')}
      onPress={() => router.push('/poisoning')}
    />
  );
}
