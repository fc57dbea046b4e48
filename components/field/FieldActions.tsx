import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog, FieldError, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { NEW_ENTRY_ROUTE_ID } from '@/domain/journalForm/formSetup';
import type { PositionWatch } from '@/hooks/field/usePositionWatch';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { setCarMark, useCarMark } from '@/stores/carMarkStore';

interface FieldActionsProps {
  forestId: string;
  /** Undefined when the forest is not on the device. */
  forestLabel: string | undefined;
  watch: PositionWatch;
}

export function FieldActions({
  forestId,
  forestLabel,
  watch: { fix, quality },
}: FieldActionsProps) {
  const { t } = useTranslation('field');
  const carMark = useCarMark();
  const { runAction, errorMessage } = useStorageAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    carMark && t('car.replaceMessage'),
    quality !== 'good' && t('car.unreliableMessage'),
  ].filter(Boolean);

  function markCar(): void {
    setIsConfirming(false);
    if (fix) runAction(() => setCarMark({ ...fix, forestId }));
  }

  function addFind(): void {
    // Without coordinates the form requests its own fix, which is better than a stale one.
    const coordinates = quality === 'stale' ? undefined : fix?.coordinates;
    const forestParams = forestLabel ? { forestId, forestName: forestLabel } : undefined;
    router.navigate({
      pathname: '/entry/[id]',
      params: { id: NEW_ENTRY_ROUTE_ID, ...coordinates, ...forestParams },
    });
  }

  return (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      <Row wrap>
        <Button
          variant="secondary"
          icon="car"
          label={t('car.mark')}
          disabled={!fix}
          onPress={() => (warnings.length > 0 ? setIsConfirming(true) : markCar())}
          style={styles.button}
        />
        <Button icon="add" label={t('addFind')} onPress={addFind} style={styles.button} />
      </Row>
      <ConfirmDialog
        visible={isConfirming}
        title={t(carMark ? 'car.replaceTitle' : 'car.unreliableTitle')}
        message={warnings.join(' ')}
        confirmLabel={t('car.confirmMark')}
        onConfirm={markCar}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
