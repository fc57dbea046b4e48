import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, ConfirmDialog, FieldError, IconButton, Row } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { computeCarOffset, type CarMark, type CarOffset } from '@/domain/field/carMark';
import type { PositionFix } from '@/domain/field/positionFix';
import { getCompassPoint } from '@/domain/geo/coordinates';
import { useHeading } from '@/hooks/field/useHeading';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { setCarMark } from '@/stores/carMarkStore';

import { BearingDial } from './BearingDial';

export function CarCard({ carMark, fix }: { carMark: CarMark; fix: PositionFix | null }) {
  const { t } = useTranslation('field');
  const { formatDistance, formatTimestamp } = useFormatter();
  const markedAt = formatTimestamp(carMark.timeMs, useCurrentTime());
  const headingDegrees = useHeading(fix !== null);
  const { runAction, errorMessage } = useStorageAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const offset = fix && computeCarOffset(fix, carMark);
  const bearingDegrees = offset?.bearingDegrees ?? null;

  function formatCarOffset({ distanceKm, uncertaintyKm }: CarOffset): string {
    if (bearingDegrees === null) {
      return t('car.within', { distance: formatDistance(distanceKm + uncertaintyKm) });
    }
    const direction = t(`directions.${getCompassPoint(bearingDegrees)}`);
    return t('car.offset', { distance: formatDistance(distanceKm), direction });
  }

  return (
    <Card role="group" aria-label={t('car.title')} style={styles.card}>
      <Row gap="md">
        <BearingDial bearingDegrees={bearingDegrees} headingDegrees={headingDegrees} />
        <Column fill accessible>
          <AppText variant="label" style={styles.title}>
            {t('car.title')}
          </AppText>
          <AppText variant="heading" style={offset && styles.offset}>
            {offset ? formatCarOffset(offset) : t('car.noPosition')}
          </AppText>
          {bearingDegrees !== null && (
            <AppText variant="caption">
              {t(headingDegrees === null ? 'car.northUp' : 'car.compass')}
            </AppText>
          )}
          <AppText variant="caption">{t('car.markedAt', { time: markedAt })}</AppText>
        </Column>
      </Row>
      <IconButton
        icon="close"
        size={20}
        label={t('car.remove')}
        onPress={() => setIsRemoving(true)}
        style={styles.removeButton}
      />
      <ConfirmDialog
        destructive
        visible={isRemoving}
        title={t('car.removeTitle')}
        message={t('car.removeMessage')}
        confirmLabel={t('car.confirmRemove')}
        onConfirm={() => runAction(() => setCarMark(null))}
        onCancel={() => setIsRemoving(false)}
      >
        {errorMessage && <FieldError message={errorMessage} />}
      </ConfirmDialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  title: { marginRight: MIN_TARGET_SIZE - spacing.md },
  offset: { fontSize: 22, lineHeight: 28, fontWeight: '900' },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
