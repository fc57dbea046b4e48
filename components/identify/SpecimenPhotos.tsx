import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoFileImage } from '@/components/photos/PhotoFileImage';
import { Row } from '@/components/ui';
import { radii } from '@/constants/theme';

export function SpecimenPhotos({ fileKeys, height }: { fileKeys: string[]; height: number }) {
  const { t } = useTranslation('identify');
  return (
    <Row>
      {fileKeys.map((fileKey, index) => (
        <PhotoFileImage
          key={fileKey}
          fileKey={fileKey}
          label={t('photoLabel', { number: index + 1 })}
          style={[styles.photo, { height }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.row },
});
