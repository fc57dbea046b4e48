import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { AppText, Card, Row } from '@/components/ui';
import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import type { Species } from '@/domain/species/types';
import { useSpeciesPhoto } from '@/hooks/species/useSpeciesPhoto';

import { PhotoCreditLinks } from './PhotoCreditLinks';

/** Leaves the edge of the next slide visible. */
const SLIDE_WIDTH_RATIO = 0.82;

/** The species' photos, then its drawing. A photo that cannot be loaded is left out. */
export function SpeciesGallery({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * SLIDE_WIDTH_RATIO;
  const pictureHeight = width * 0.85;

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.gallery}
      contentContainerStyle={styles.slides}
    >
      {species.imageUrls.map((imageUrl, photoIndex) => (
        <PhotoSlide
          key={imageUrl}
          species={species}
          photoIndex={photoIndex}
          width={width}
          pictureHeight={pictureHeight}
        />
      ))}
      <Card style={[styles.slide, { width }]}>
        <SpeciesDrawing traits={species.drawing} width="100%" height={pictureHeight} />
        <Row style={styles.caption}>
          <AppText variant="caption">{t('picture.drawingCaption')}</AppText>
        </Row>
      </Card>
    </ScrollView>
  );
}

interface PhotoSlideProps {
  species: Species;
  photoIndex: number;
  width: number;
  pictureHeight: number;
}

function PhotoSlide({ species, photoIndex, width, pictureHeight }: PhotoSlideProps) {
  const { t } = useTranslation('species');
  const { isLoaded, imageProps } = useSpeciesPhoto(species.imageUrls[photoIndex], 'full');
  if (!imageProps) return null;

  return (
    <Card style={[styles.slide, { width }]}>
      <View style={[styles.picture, { height: pictureHeight }]}>
        {isLoaded ? (
          <Image
            source={imageProps.source}
            accessibilityLabel=""
            blurRadius={24}
            style={styles.backdrop}
          />
        ) : (
          <SpeciesDrawing traits={species.drawing} width="100%" height="100%" />
        )}
        {/* Never cropped: the stem base at the edge can be the deciding feature. */}
        <Image
          {...imageProps}
          accessible
          accessibilityLabel={t('picture.photoOf', { name: species.latinName })}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row style={styles.caption}>
        {isLoaded ? (
          <PhotoCreditLinks credit={species.photos[photoIndex]} />
        ) : (
          <AppText variant="caption">{t('picture.loading')}</AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  slides: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  slide: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { overflow: 'hidden' },
  // Enlarged, so that the blur does not fade at the edges.
  backdrop: { flex: 1, transform: [{ scale: 1.3 }] },
  caption: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.md },
});
