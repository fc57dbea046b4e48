import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Divider } from '@/components/ui';

import { SettingsLink } from './SettingsLink';

const TOPICS = ['privacy', 'forests', 'weather', 'species'] as const;

export function AboutCard() {
  const { t } = useTranslation('settings');
  return (
    <Card>
      <AppText variant="section">{t('about.title')}</AppText>
      <Column>
        <SettingsLink
          icon="warning-outline"
          label={t('about.safetyNotice')}
          onPress={() => router.navigate('/safety')}
        />
        <Divider />
      </Column>
      {TOPICS.map((topic) => (
        <Column key={topic}>
          <AppText variant="label">{t(`about.${topic}.title`)}</AppText>
          <AppText variant="caption">{t(`about.${topic}.message`)}</AppText>
        </Column>
      ))}
      <AppText variant="caption">
        {t('about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Card>
  );
}
