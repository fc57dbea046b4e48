import { useTranslation } from 'react-i18next';

import { LimitingFactorTags } from '@/components/score/LimitingFactorTags';
import { Row, Tag } from '@/components/ui';
import type { ForestArea } from '@/domain/forests/types';
import type { LimitingFactor } from '@/domain/scoring/types';

interface ForestTagsProps {
  access: ForestArea['access'];
  limitingFactors: LimitingFactor[];
}

/** The reasons against a trip that a score does not show. Renders nothing when there are none. */
export function ForestTags({ access, limitingFactors }: ForestTagsProps) {
  const { t } = useTranslation('search');
  if (!access && limitingFactors.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {access && <Tag tone="danger" icon="lock-closed" label={t(`access.${access}`)} />}
      <LimitingFactorTags factors={limitingFactors} />
    </Row>
  );
}
