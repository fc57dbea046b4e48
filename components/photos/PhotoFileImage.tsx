import { Image, type ImageProps } from 'expo-image';

import { usePhotoFileUri } from '@/hooks/photos/usePhotoFileUri';

interface PhotoFileImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A PhotoFiles key. */
  fileKey: string;
  /** Empty when a surrounding control names the photo. */
  label: string;
}

export function PhotoFileImage({ fileKey, label, ...imageProps }: PhotoFileImageProps) {
  // A disk cache would keep a copy after the photo or the account is deleted.
  return (
    <Image
      source={usePhotoFileUri(fileKey)}
      accessibilityLabel={label}
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
