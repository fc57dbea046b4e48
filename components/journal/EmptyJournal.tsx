import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useIsAwaitingFirstSync } from '@/hooks/journal/useIsAwaitingFirstSync';

import { AddFindButton } from './AddFindButton';
import { DraftList } from './DraftList';
import { SyncNotices } from './SyncNotices';

export function EmptyJournal({ userId }: { userId: string }) {
  const { t } = useTranslation('journal');
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  return (
    <Screen title={t('title')} footer={<AddFindButton />}>
      <SyncNotices />
      <DraftList userId={userId} />
      {isAwaitingFirstSync ? (
        <LoadingState message={t('empty.checking')} />
      ) : (
        <EmptyState icon="mushroom" title={t('empty.title')} message={t('empty.message')} />
      )}
    </Screen>
  );
}
