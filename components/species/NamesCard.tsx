import { useTranslation } from 'react-i18next';

import { AppText, Card } from '@/components/ui';
import type { Species } from '@/domain/species/types';

import { LabeledText } from './LabeledText';

export function NamesCard({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const languageNames: Record<string, string | undefined> = t('languages', { returnObjects: true });
  return (
    <Card>
      <AppText variant="section">{t('detail.names')}</AppText>
      {Object.entries(species.commonNames).map(([language, names]) => (
        <LabeledText
          key={language}
          label={languageNames[language] ?? language.toUpperCase()}
          text={names.join(', ')}
        />
      ))}
      <LabeledText label={t('detail.synonyms')} text={species.synonyms.join(', ')} italic />
    </Card>
  );
}
