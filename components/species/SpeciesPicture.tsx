import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PAPER } from '@/components/drawing/paint';
import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { AppText, Column } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { Species } from '@/domain/species/types';
import { useSpeciesPhoto } from '@/hooks/species/useSpeciesPhoto';
import { useTheme } from '@/hooks/useTheme';

interface SpeciesPictureProps {
  species: Species;
  /** Must give the picture a size. */
  style?: StyleProp<ViewStyle>;
  /** Space left free below the drawing. */
  drawingInset?: number;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The species' first photo with its credit; its drawing until, or unless, that photo loads. */
export function SpeciesPicture({ species, style, drawingInset, children }: SpeciesPictureProps) {
  const { t } = useTranslation('species');
  const { colors } = useTheme();
  const { isLoaded, imageProps } = useSpeciesPhoto(species.imageUrls[0], 'card');
  const [credit] = species.photos;

  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {!isLoaded && (
          <Column fill style={{ marginBottom: drawingInset }}>
            <SpeciesDrawing traits={species.drawing} width="100%" height="100%" />
          </Column>
        )}
        {imageProps && (
          <Image {...imageProps} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
        <AppText
          color={colors.onImage}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { backgroundColor: colors.imageLabel }]}
        >
          {isLoaded ? `${credit.author}\n${credit.licence}` : t('picture.drawing')}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: PAPER },
  label: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.button,
    fontSize: 10,
    lineHeight: 12,
    paddingVertical: 3,
    textAlign: 'right',
  },
});
