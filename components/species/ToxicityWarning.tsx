import { useTranslation } from 'react-i18next';

import { PoisoningButton } from '@/components/poisoning/PoisoningButton';
import { Banner } from '@/components/ui';
import { isDangerous } from '@/domain/species/edibility';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

import { EDIBILITY_STYLES } from './EdibilityTag';

export function ToxicityWarning({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const getText = useSpeciesText();
  const { toxicity } = getText(species);
  if (!toxicity) return null;

  const message = `${toxicity.effect}\n\n${t('toxicity.onset', { onset: toxicity.onset })}`;
  if (!isDangerous(species)) {
    return (
      <Banner tone="warning" icon="alert-circle" title={t('toxicity.caution')} message={message} />
    );
  }
  return (
    <Banner
      {...EDIBILITY_STYLES[species.edibility]}
      title={t(species.edibility === 'deadly' ? 'toxicity.deadly' : 'toxicity.toxic')}
      message={message}
    >
      <PoisoningButton />
    </Banner>
  );
}
