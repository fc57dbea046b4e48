import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoFileImage } from '@/components/photos/PhotoFileImage';
import { PhotoSourceButtons } from '@/components/photos/PhotoSourceButtons';
import { AppText, Banner, Card, Column, IconButton, Row } from '@/components/ui';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import {
  listEmptySlots,
  SLOT_NAMES,
  type PhotoSlots,
  type SlotName,
} from '@/domain/identify/photoSlots';
import { usePhotoPicker, type CompressedPhoto } from '@/hooks/photos/usePhotoPicker';
import { useTheme } from '@/hooks/useTheme';

import { SlotDrawing } from './SlotDrawing';
import { SlotTab } from './SlotTab';

/** In a shorter window the preview would push the camera button out of view. */
const MIN_WINDOW_HEIGHT_FOR_PREVIEW = 740;

interface PhotoSlotsCardProps {
  userId: string;
  slots: PhotoSlots;
  onAdd: (photos: CompressedPhoto[], selectedSlot: SlotName) => Promise<void>;
  onRemove: (slotName: SlotName) => Promise<void>;
}

export function PhotoSlotsCard({ userId, slots, onAdd, onRemove }: PhotoSlotsCardProps) {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  const hasPreview = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PREVIEW;
  const [pressedSlot, setPressedSlot] = useState<SlotName | null>(null);
  const emptySlots = listEmptySlots(slots);
  const selectedSlot = pressedSlot ?? emptySlots[0] ?? 'cap';
  const selectedPhoto = slots[selectedSlot];
  const name = t(`slots.${selectedSlot}.name`);
  const removal = useMutation({ mutationFn: onRemove });
  const picker = usePhotoPicker({
    ownerKey: `${userId}:identify`,
    async onPhotos(photos) {
      await onAdd(photos, selectedSlot);
      setPressedSlot(null);
    },
  });

  return (
    <Card style={[styles.card, hasPreview && styles.expanded]}>
      {hasPreview && (
        <View style={[styles.preview, styles.expanded, { backgroundColor: colors.inset }]}>
          {selectedPhoto ? (
            <PhotoFileImage
              fileKey={selectedPhoto.fileKey}
              label={name}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <SlotDrawing slotName={selectedSlot} size={132} />
          )}
        </View>
      )}
      <Row role="tablist" style={styles.tabs}>
        {SLOT_NAMES.map((slotName) => (
          <SlotTab
            key={slotName}
            slotName={slotName}
            photo={slots[slotName]}
            selected={slotName === selectedSlot}
            onPress={() => setPressedSlot(slotName)}
          />
        ))}
      </Row>
      <Row style={styles.hint}>
        <Column fill>
          <AppText>{t(`slots.${selectedSlot}.hint`)}</AppText>
        </Column>
        {selectedPhoto && (
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t('removePhoto', { name })}
            onPress={() => removal.mutate(selectedSlot)}
          />
        )}
      </Row>
      {removal.isError && <Banner tone="danger" message={t('errors.storage')} />}
      <PhotoSourceButtons picker={picker} maxCount={emptySlots.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  expanded: { flexGrow: 1 },
  preview: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
  },
  tabs: { alignItems: 'flex-start' },
  hint: { minHeight: MIN_TARGET_SIZE, paddingLeft: spacing.xs },
});
