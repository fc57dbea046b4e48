import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Column } from '@/components/ui';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { SpeciesRow } from './SpeciesRow';

export function LookAlikeList({
  species,
  lookAlikes,
}: {
  species: Species;
  lookAlikes: Species[];
}) {
  const { t } = useTranslation('species');
  const getText = useSpeciesText();
  const { lookAlikeDifferences } = getText(species);

  return (
    <Column gap="sm">
      <Column>
        <AppText variant="section">{t('lookAlikes.title')}</AppText>
        <AppText variant="caption">
          {t(lookAlikes.length > 0 ? 'lookAlikes.hint' : 'lookAlikes.none')}
        </AppText>
      </Column>
      {lookAlikes.map((lookAlike) => (
        <SpeciesRow
          key={lookAlike.id}
          species={lookAlike}
          note={lookAlikeDifferences[lookAlike.id]}
          onPress={() =>
            router.push({
              pathname: '/compare',
              params: { firstId: species.id, secondId: lookAlike.id },
            })
          }
        />
      ))}
    </Column>
  );
}
