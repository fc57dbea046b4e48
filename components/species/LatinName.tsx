import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';

interface LatinNameProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  species: Species;
}

/** Renders nothing when the Latin name already serves as the common name. */
export function LatinName({ species, ...textProps }: LatinNameProps) {
  const getText = useSpeciesText();
  if (getText(species).commonName === species.latinName) return null;
  return (
    <AppText italic {...textProps}>
      {species.latinName}
    </AppText>
  );
}
