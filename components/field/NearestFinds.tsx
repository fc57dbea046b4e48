import { useTranslation } from 'react-i18next';

import { FindThumbnail } from '@/components/journal/FindThumbnail';
import { AccentRow, AppText, Column } from '@/components/ui';
import { sortFindsByDistance, type LocatedFind } from '@/domain/field/nearbyFinds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getEntryTime } from '@/domain/journal/entryTime';
import { openEntryForm } from '@/hooks/journal/openEntryForm';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const MAX_ROW_COUNT = 3;
const THUMBNAIL_SIZE = 48;

export function NearestFinds({ finds, position }: { finds: LocatedFind[]; position: Coordinates }) {
  const { t } = useTranslation(['field', 'journal']);
  const { colors } = useTheme();
  const { formatFullDate } = useFormatter();
  const { formatOffset } = useForestLabel();
  const nearestFinds = sortFindsByDistance(finds, position).slice(0, MAX_ROW_COUNT);
  return (
    <>
      <AppText variant="section">{t('nearestFinds')}</AppText>
      {nearestFinds.map(({ entry, coordinates }) => (
        <AccentRow
          key={entry.id}
          accentColor={colors.accent}
          onPress={() => openEntryForm(entry.id)}
        >
          <FindThumbnail
            speciesId={entry.speciesId}
            photoPath={entry.photoPaths[0]}
            size={THUMBNAIL_SIZE}
          />
          <Column fill>
            <AppText variant="heading">{entry.speciesText || t('journal:unidentified')}</AppText>
            <AppText variant="caption">{formatFullDate(getEntryTime(entry))}</AppText>
          </Column>
          <AppText variant="label">{formatOffset(position, coordinates)}</AppText>
        </AccentRow>
      ))}
    </>
  );
}
