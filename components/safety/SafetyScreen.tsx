import { useTranslation } from 'react-i18next';

import { DoodleBackground } from '@/components/brand/DoodleBackground';
import { Button, Screen } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';

import { SafetyNotice } from './SafetyNotice';

export function SafetyScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen
      background={<DoodleBackground />}
      footer={<Button label={t('safety.accept')} onPress={() => navigateBack()} />}
    >
      <SafetyNotice />
    </Screen>
  );
}
