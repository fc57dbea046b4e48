import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import type { Caution } from '@/domain/species/types';

export function CautionTags({ cautions }: { cautions: Caution[] }) {
  const { t } = useTranslation('species');
  return cautions.map((caution) => (
    <Tag key={caution} label={t(`cautions.${caution}`)} tone="warning" />
  ));
}
