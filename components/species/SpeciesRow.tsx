import { View } from 'react-native';

import { AccentRow, AppText, Chevron, Column, Icon, Row } from '@/components/ui';
import { isDangerous } from '@/domain/species/edibility';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

import { LatinName } from './LatinName';
import { SpeciesTags } from './SpeciesTags';
import { SpeciesThumbnail } from './SpeciesThumbnail';

const THUMBNAIL_SIZE = 72;

interface SpeciesRowProps {
  species: Species;
  onPress: () => void;
  caption?: string;
  /** A longer text, shown at full width below the names. */
  note?: string;
  /** Makes the row a radio button. */
  selected?: boolean;
}

export function SpeciesRow({ species, onPress, caption, note, selected }: SpeciesRowProps) {
  const { colors } = useTheme();
  const getText = useSpeciesText();

  return (
    <AccentRow
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      accentColor={isDangerous(species) ? colors.danger : colors.border}
      onPress={onPress}
    >
      <Column fill gap="sm">
        <Row gap="md">
          <SpeciesThumbnail species={species} size={THUMBNAIL_SIZE} />
          <Column fill gap="xs">
            <View>
              <AppText variant="heading">{getText(species).commonName}</AppText>
              <LatinName species={species} variant="caption" />
            </View>
            <SpeciesTags species={species} />
            {caption ? <AppText variant="caption">{caption}</AppText> : null}
          </Column>
          {selected && <Icon name="checkmark-circle" color={colors.primary} />}
          {selected === undefined && <Chevron />}
        </Row>
        {note ? <AppText>{note}</AppText> : null}
      </Column>
    </AccentRow>
  );
}
