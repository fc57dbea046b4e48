import { useTranslation } from 'react-i18next';

import type { PersonalizedForest } from '@/domain/saved/ownForestTypes';

/** Returns a function that names a forest's type, and marks one that the user has set. */
export function useForestTypeLabel(): (forest: PersonalizedForest) => string {
  const { t } = useTranslation(['saved', 'common']);
  return ({ forestType, hasOwnType }) => {
    const type = t(`common:forestTypes.${forestType ?? 'unmapped'}`);
    return hasOwnType ? t('ownType.label', { type }) : type;
  };
}
