import { Image, type ImageProps } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PhotoFileImage } from '@/components/photos/PhotoFileImage';
import { AppText, Column } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PhotoSource } from '@/domain/journal/types';
import { usePhotoUri } from '@/hooks/journalSync/usePhotoUri';

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  label: string;
}

/** Fills its parent. */
export function FormPhotoImage({ photo, ...photoProps }: PhotoProps & { photo: PhotoSource }) {
  if (photo.kind === 'saved') return <SavedPhoto path={photo.path} {...photoProps} />;
  return <PhotoFileImage fileKey={photo.key} {...photoProps} style={StyleSheet.absoluteFill} />;
}

function SavedPhoto({ path, label, contentFit }: PhotoProps & { path: string }) {
  const { t } = useTranslation(['entry', 'common']);
  const { uri, isLoading } = usePhotoUri(path);
  if (uri) {
    return (
      <Image
        source={uri}
        accessibilityLabel={label}
        contentFit={contentFit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Column fill style={styles.placeholder}>
      {isLoading ? (
        <ActivityIndicator accessibilityLabel={t('common:loading')} />
      ) : (
        <AppText variant="caption" centered>
          {t('photos.notDownloaded')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', padding: spacing.xs },
});
