import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmDialog } from '@/components/ui';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const { t } = useTranslation('identify');
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({ mutationFn: onDiscard });
  return (
    <>
      <Button
        variant="link"
        icon="add"
        label={t('newFind')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        loading={discard.isPending}
        onConfirm={() => discard.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {discard.isError && <Banner tone="danger" message={t('errors.storage')} />}
      </ConfirmDialog>
    </>
  );
}
