import { StyleSheet, View } from 'react-native';

import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { AccentRow, AppText, Column, Icon, Row } from '@/components/ui';
import { radii } from '@/constants/theme';
import { isDangerous } from '@/domain/species/edibility';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

import { SpeciesTags } from './SpeciesTags';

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

/** The thumbnail is always the drawing, because it has no room for a photo's credit. */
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
          <View aria-hidden style={styles.thumbnail}>
            <SpeciesDrawing
              traits={species.drawing}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          </View>
          <Column fill gap="xs">
            <View>
              <AppText variant="heading">{getText(species).commonName}</AppText>
              <AppText variant="caption" italic>
                {species.latinName}
              </AppText>
            </View>
            <SpeciesTags species={species} />
            {caption ? <AppText variant="caption">{caption}</AppText> : null}
          </Column>
          {selected && <Icon name="checkmark-circle" color={colors.primary} />}
          {selected === undefined && (
            <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
          )}
        </Row>
        {note ? <AppText>{note}</AppText> : null}
      </Column>
    </AccentRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.button, overflow: 'hidden' },
});
