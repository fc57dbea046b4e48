import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { Species } from '@/domain/species/types';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

import { LatinName } from './LatinName';
import { SpeciesPicture } from './SpeciesPicture';
import { SpeciesTags } from './SpeciesTags';

/** Keeps the drawing's stem base clear of the darkest part of the gradient. */
const DRAWING_INSET = 40;

interface SpeciesCardProps {
  species: Species;
  onPress: () => void;
  caption?: string;
  /** For a screen without NeverEatNotice, which an edibility tag requires. */
  hideTags?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SpeciesCard({ species, onPress, caption, hideTags, style }: SpeciesCardProps) {
  const { colors, cardShadow } = useTheme();
  const getText = useSpeciesText();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card, boxShadow: cardShadow }, style]}
    >
      <SpeciesPicture species={species} drawingInset={DRAWING_INSET} style={styles.picture}>
        <LinearGradient colors={colors.imageGradient} locations={[0, 0.35, 1]} style={styles.names}>
          <AppText variant="label" color={colors.onImage}>
            {getText(species).commonName}
          </AppText>
          <LatinName species={species} variant="caption" color={colors.onImage} numberOfLines={1} />
        </LinearGradient>
      </SpeciesPicture>
      <Column gap="xs" style={styles.footer}>
        {!hideTags && <SpeciesTags species={species} />}
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  picture: {
    flexGrow: 1,
    minHeight: 188,
    justifyContent: 'flex-end',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  names: { padding: spacing.sm, paddingTop: spacing.xl },
  footer: { padding: spacing.sm },
});
