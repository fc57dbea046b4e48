import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { openDirections } from '@/device/directions';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useFormatter } from '@/hooks/useFormatter';

export function ForestActions({
  centroid,
  speciesId,
}: {
  centroid: Coordinates;
  speciesId: string;
}) {
  const { t } = useTranslation('search');
  const { formatCoordinates } = useFormatter();
  const directions = useMutation({ mutationFn: () => openDirections(centroid) });
  return (
    <>
      {directions.isError && (
        <FieldError
          message={t('forest.navigateFailed', { coordinates: formatCoordinates(centroid) })}
        />
      )}
      <Row wrap>
        <Button
          variant="secondary"
          icon="rainy"
          label={t('forest.weatherHere')}
          onPress={() =>
            router.navigate({ pathname: '/local-weather', params: { ...centroid, speciesId } })
          }
          style={styles.button}
        />
        <Button
          icon="navigate"
          label={t('forest.navigate')}
          onPress={() => directions.mutate()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
