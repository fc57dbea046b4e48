import { useTranslation } from 'react-i18next';

import { EdibilityTag } from '@/components/species/EdibilityTag';
import { Tag } from '@/components/ui';
import type { Hazard } from '@/domain/identify/types';

/** Takes a Hazard and not an Edibility, so that a result cannot show an "edible" tag. */
export function HazardTag({ hazard }: { hazard: Hazard | null }) {
  const { t } = useTranslation('identify');
  if (hazard === null) return null;
  if (hazard === 'suspected')
    return <Tag tone="danger" icon="warning" label={t('hazards.suspected')} />;
  return <EdibilityTag edibility={hazard} />;
}
