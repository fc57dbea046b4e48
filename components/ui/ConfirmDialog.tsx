import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalBackdrop } from './ModalBackdrop';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  return (
    <ModalBackdrop visible={visible} label={title} onClose={onCancel} style={styles.backdrop}>
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText>{message}</AppText>
          {children}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="link" label={t('actions.cancel')} onPress={onCancel} />
        </ScrollView>
      </Card>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '90%', padding: spacing.xl },
  content: { gap: spacing.md },
});
