import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner, RetryButton } from '@/components/ui';
import { useJournalActions } from '@/hooks/journalSync/useJournalActions';
import { useSyncStatus } from '@/hooks/journalSync/useSyncStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DestructiveButton } from './DestructiveButton';

export function SyncNotices() {
  const { t } = useTranslation('journal');
  const isOnline = useIsOnline();
  const { isSyncing, hasSyncError, failingEntries, corruptRowCount } = useSyncStatus();
  const { syncNow, discardCorruptRows } = useJournalActions();
  const discard = useMutation({ mutationFn: discardCorruptRows });
  const isOverQuota = Object.values(failingEntries).includes('photoQuota');

  return (
    <>
      <OfflineBanner message={t('notices.offline')} />
      {isOnline && (hasSyncError || isOverQuota) && (
        <Banner
          tone="warning"
          title={t('notices.syncFailedTitle')}
          message={t(isOverQuota ? 'notices.photoQuota' : 'notices.syncFailed')}
        >
          <RetryButton loading={isSyncing} onPress={syncNow} />
        </Banner>
      )}
      {corruptRowCount > 0 && (
        <Banner
          tone="warning"
          title={t('notices.corruptTitle', { count: corruptRowCount })}
          message={t(discard.isError ? 'storageFailed' : 'notices.corrupt')}
        >
          <DestructiveButton
            label={t('notices.discard')}
            dialog={t('notices.discardDialog', { returnObjects: true })}
            onConfirm={() => discard.mutate()}
          />
        </Banner>
      )}
    </>
  );
}
