import { useTranslation } from 'react-i18next';

import { AlertThresholdSetting } from '@/components/alerts/AlertThresholdSetting';
import { OfflinePhotosSetting } from '@/components/species/OfflinePhotosSetting';
import { Card, Screen } from '@/components/ui';

import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { DisplayCard } from './DisplayCard';

export function PreferencesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <AccountCard />
      <DisplayCard />
      <AlertThresholdSetting />
      <Card>
        <OfflinePhotosSetting />
      </Card>
      <AboutCard />
    </Screen>
  );
}
