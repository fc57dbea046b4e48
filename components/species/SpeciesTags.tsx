import { Row } from '@/components/ui';
import type { Species } from '@/domain/species/types';

import { CautionTags } from './CautionTags';
import { EdibilityTag } from './EdibilityTag';

export function SpeciesTags({ species }: { species: Species }) {
  return (
    <Row wrap gap="xs">
      <EdibilityTag edibility={species.edibility} />
      <CautionTags cautions={species.cautions} />
    </Row>
  );
}
