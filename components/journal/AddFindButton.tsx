import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { NEW_ENTRY_ROUTE_ID } from '@/domain/journalForm/formSetup';
import { openEntryForm } from '@/hooks/journal/openEntryForm';

export function AddFindButton({ onOpen }: { onOpen?: () => void }) {
  const { t } = useTranslation('journal');

  function openNewEntry(): void {
    onOpen?.();
    openEntryForm(NEW_ENTRY_ROUTE_ID);
  }

  return <Button icon="add" label={t('addFind')} onPress={openNewEntry} />;
}
