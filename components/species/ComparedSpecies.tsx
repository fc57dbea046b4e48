import { StyleSheet } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { Species } from '@/domain/species/types';
import { openSpeciesDetail } from '@/hooks/species/openSpeciesDetail';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

import { LatinName } from './LatinName';
import { SpeciesPicture } from './SpeciesPicture';
import { SpeciesTags } from './SpeciesTags';

/** Unlike SpeciesCard, puts the name below the picture, where it cannot hide the stem base. */
export function ComparedSpecies({ species }: { species: Species }) {
  const { colors } = useTheme();
  const getText = useSpeciesText();
  return (
    <Touchable onPress={() => openSpeciesDetail(species.id)} style={styles.column}>
      <SpeciesPicture species={species} style={styles.picture} />
      <Column>
        <AppText
          variant="heading"
          color={colors.primary}

          style={styles.name}
        >
          {getText(species).commonName}
        </AppText>
        <LatinName species={species} variant="caption" />
      </Column>
      <SpeciesTags species={species} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs },
  picture: { aspectRatio: 1, borderRadius: radii.button },
  name: { fontSize: 15, lineHeight: 20 },
});
