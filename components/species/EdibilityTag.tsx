import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Edibility } from '@/domain/species/types';

/** "Edible" is deliberately neutral: it describes a species and never clears a find. */
export const EDIBILITY_STYLES: Record<Edibility, { tone: Tone; icon?: IconName }> = {
  edible: { tone: 'neutral' },
  inedible: { tone: 'neutral', icon: 'ban' },
  unknown: { tone: 'warning', icon: 'help-circle' },
  toxic: { tone: 'danger', icon: 'warning' },
  deadly: { tone: 'danger', icon: 'skull' },
};

/** A screen that shows this tag must also show NeverEatNotice. */
export function EdibilityTag({ edibility }: { edibility: Edibility }) {
  const { t } = useTranslation('species');
  return <Tag label={t(`edibility.${edibility}`)} {...EDIBILITY_STYLES[edibility]} />;
}
