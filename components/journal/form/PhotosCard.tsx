import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceButtons } from '@/components/photos/PhotoSourceButtons';
import { AppText, Button, Card, FieldError, Row, Sheet, Touchable } from '@/components/ui';
import { radii } from '@/constants/theme';
import { MAX_ENTRY_PHOTOS } from '@/domain/journal/limits';
import { useEntryField } from '@/hooks/journal/useEntryField';
import type { PhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useTheme } from '@/hooks/useTheme';

import { FormPhotoImage } from './FormPhotoImage';

export function PhotosCard({
  picker,
  onRemove,
}: {
  picker: PhotoPicker;
  onRemove: (index: number) => void;
}) {
  const { t } = useTranslation('entry');
  const { colors } = useTheme();
  const { value: photos, error } = useEntryField('photos', MAX_ENTRY_PHOTOS);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getLabel = (index: number) => t('photos.label', { number: index + 1 });

  function removePhoto(index: number): void {
    setOpenIndex(null);
    onRemove(index);
  }

  return (
    <Card>
      <Row style={styles.heading}>
        <AppText variant="section">{t('fields.photos')}</AppText>
        <AppText variant="caption">
          {t('photos.count', { photoCount: photos.length, limit: MAX_ENTRY_PHOTOS })}
        </AppText>
      </Row>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.kind === 'saved' ? photo.path : photo.key}
              aria-label={getLabel(index)}
              onPress={() => setOpenIndex(index)}
              style={[
                styles.tile,
                photos.length <= 2 && styles.largeTile,
                { backgroundColor: colors.inset },
              ]}
            >
              <FormPhotoImage photo={photo} label="" />
            </Touchable>
          ))}
        </Row>
      )}
      {photos.length > 0 && <AppText variant="caption">{t('photos.hint')}</AppText>}
      {error ? <FieldError message={error} /> : null}
      <PhotoSourceButtons picker={picker} maxCount={MAX_ENTRY_PHOTOS - photos.length} />
      {openIndex !== null && (
        <Sheet visible fullHeight title={getLabel(openIndex)} onClose={() => setOpenIndex(null)}>
          <View style={styles.viewer}>
            <FormPhotoImage
              photo={photos[openIndex]}
              label={getLabel(openIndex)}
              contentFit="contain"
            />
          </View>
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => removePhoto(openIndex)}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    height: 100,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  largeTile: { height: 160 },
  viewer: { flex: 1 },
});
