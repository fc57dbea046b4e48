import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesDrawing } from '@/components/drawing/SpeciesDrawing';
import { Icon } from '@/components/ui';
import { radii } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/journalSync/usePhotoUri';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useTheme } from '@/hooks/useTheme';

interface FindThumbnailProps {
  speciesId: string | null;
  photoPath?: string;
  size: number;
}

/** The find's photo. A find without one shows its species' drawing. */
export function FindThumbnail({ speciesId, photoPath, size }: FindThumbnailProps) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const species = useSpecies(speciesId);
  const { uri } = usePhotoUri(photoPath);

  function renderPicture() {
    if (uri)
      return (
        <Image
          source={uri}
          accessibilityLabel={t('photo')}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      );
    if (species && !photoPath)
      return <SpeciesDrawing traits={species.drawing} width={size} height={size} />;
    return (
      <Icon
        name={photoPath ? 'image-outline' : 'mushroom-outline'}
        size={size / 2}
        color={colors.border}
      />
    );
  }

  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.inset }]}>
      {renderPicture()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
