import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { LimitingFactor } from '@/domain/scoring/types';

export const LIMITING_FACTOR_ICONS: Record<LimitingFactor, IconName> = {
  wrongTrees: 'tree',
  recentFrost: 'snow',
  tooDry: 'sunny',
  rainTooRecent: 'hourglass',
};

/** One tag per factor, for a wrapping Row. */
export function LimitingFactorTags({ factors }: { factors: LimitingFactor[] }) {
  const { t } = useTranslation('search');
  return factors.map((factor) => (
    <Tag
      key={factor}
      tone="warning"
      icon={LIMITING_FACTOR_ICONS[factor]}
      label={t(`limitingFactors.${factor}.title`)}
    />
  ));
}
