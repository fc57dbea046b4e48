import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog, OfflineBanner } from '@/components/ui';
import { useSyncStatus } from '@/hooks/journalSync/useSyncStatus';
import { clearPendingDeletion } from '@/stores/accountDeletion';
import { endSession } from '@/stores/sessionStore';

export function SignOutDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const { unsyncedCount } = useSyncStatus();

  async function confirmSignOut(): Promise<void> {
    onClose();
    // Otherwise useDeletionRecovery would treat this sign-out as a completed deletion.
    await clearPendingDeletion().finally(endSession);
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          title={t('signOut.unsyncedTitle', { count: unsyncedCount })}
          message={t('signOut.unsyncedMessage', { count: unsyncedCount })}
        />
      )}
      <OfflineBanner message={t('signOut.offline')} />
    </ConfirmDialog>
  );
}
