import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DataCredits } from '@/components/results/DataCredits';
import { AppText, Card, Column, Divider } from '@/components/ui';
import { useCachedSearches } from '@/hooks/search/useCachedSearches';
import { useSavedForests } from '@/stores/savedForestStore';

import { SettingsLink } from './SettingsLink';

const TOPICS = ['privacy', 'species', 'sources'] as const;

export function AboutCard() {
  const { t } = useTranslation('settings');
  const searchCredits = useCachedSearches().flatMap(({ response }) => response.credits);
  const savedCredits = useSavedForests().flatMap(({ credits }) => credits);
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
      <DataCredits credits={[...searchCredits, ...savedCredits]} />
      <AppText variant="caption">
        {t('about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Card>
  );
}
