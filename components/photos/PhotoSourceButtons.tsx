import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText, Banner, Button, Column, Row } from '@/components/ui';
import type { PhotoPicker } from '@/hooks/photos/usePhotoPicker';

interface PhotoSourceButtonsProps {
  picker: PhotoPicker;
  /** Number of photos that can still be added. */
  maxCount: number;
}

export function PhotoSourceButtons({ picker, maxCount }: PhotoSourceButtonsProps) {
  const { t } = useTranslation(['photos', 'common']);
  const buttonProps = {
    variant: 'secondary',
    disabled: picker.isProcessing || maxCount < 1,
    style: styles.button,
  } as const;
  return (
    <Column gap="sm">
      <Row wrap>
        {!picker.isCameraDenied && (
          <Button {...buttonProps} icon="camera" label={t('camera')} onPress={picker.openCamera} />
        )}
        <Button
          {...buttonProps}
          icon="images"
          label={t('gallery')}
          onPress={() => picker.openGallery(maxCount)}
        />
      </Row>
      {picker.isProcessing && (
        <AppText variant="caption" centered aria-live="polite">
          {t('processing')}
        </AppText>
      )}
      {picker.hasFailed && <Banner tone="danger" message={t('failed')} />}
      {picker.isCameraDenied && (
        <Banner tone="neutral" icon="camera-off-outline" message={t('cameraDenied')}>
          <Button
            variant="secondary"
            label={t('common:actions.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Banner>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
