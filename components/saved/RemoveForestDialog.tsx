import { useTranslation } from 'react-i18next';

import { ConfirmDialog, FieldError } from '@/components/ui';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { removeSavedForest } from '@/stores/savedForestStore';

interface RemoveForestDialogProps {
  forestId: string;
  forestLabel: string;
  onClose: () => void;
}

export function RemoveForestDialog({ forestId, forestLabel, onClose }: RemoveForestDialogProps) {
  const { t } = useTranslation('saved');
  const { runAction, errorMessage } = useStorageAction();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('remove.title')}
      message={t('remove.message', { forest: forestLabel })}
      confirmLabel={t('remove.action')}
      onConfirm={() => runAction(() => removeSavedForest(forestId), { onSuccess: onClose })}
      onCancel={onClose}
    >
      {errorMessage && <FieldError message={errorMessage} />}
    </ConfirmDialog>
  );
}
