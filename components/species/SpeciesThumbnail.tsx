import { StyleSheet, View } from 'react-native';

import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { radii } from '@/constants/theme';
import type { Species } from '@/domain/species/types';

/** Always the drawing, because a thumbnail has no room for a photo's credit. */
export function SpeciesThumbnail({ species, size }: { species: Species; size: number }) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <SpeciesDrawing traits={species.drawing} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.button, overflow: 'hidden' },
});
