import { useState, type ComponentProps } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';

interface DestructiveButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A button that asks for confirmation before it acts. */
export function DestructiveButton({ dialog, onConfirm, ...buttonProps }: DestructiveButtonProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmAction(): void {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="dangerOutline" {...buttonProps} onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        {...dialog}
        destructive
        visible={isDialogVisible}
        onConfirm={confirmAction}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
