import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoFileImage } from '@/components/photos/PhotoFileImage';
import { AppText, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { DraftPhoto, SlotName } from '@/domain/identify/photoSlots';
import { useTheme } from '@/hooks/useTheme';

import { SlotDrawing } from './SlotDrawing';

interface SlotTabProps {
  slotName: SlotName;
  photo: DraftPhoto | undefined;
  selected: boolean;
  onPress: () => void;
}

export function SlotTab({ slotName, photo, selected, onPress }: SlotTabProps) {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  const name = t(`slots.${slotName}.name`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={t(photo ? 'slotFilled' : 'slotEmpty', { name })}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.thumbnail,
          { backgroundColor: colors.inset, borderColor: selected ? colors.primary : colors.card },
        ]}
      >
        {photo ? (
          <PhotoFileImage fileKey={photo.fileKey} label="" style={StyleSheet.absoluteFill} />
        ) : (
          <SlotDrawing slotName={slotName} size={48} />
        )}
      </View>
      <AppText
        maxFontSizeMultiplier={1.2}
        variant="label"
        centered
        color={selected ? colors.primary : colors.textSecondary}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.xs },
  thumbnail: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 3,
  },
});
