import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import type { EntryFormValues } from '@/domain/journalForm/formValues';

const VALIDATED_FIELDS = ['photos', 'species', 'time', 'quantity', 'forest', 'notes'] as const;

interface SaveFooterProps {
  isBusy: boolean;
  hasWriteFailed: boolean;
  hasAutosaveFailed: boolean;
  onSave: () => void;
}

/** Names the invalid fields, because they can be scrolled out of view. */
export function SaveFooter({ isBusy, hasWriteFailed, hasAutosaveFailed, onSave }: SaveFooterProps) {
  const { t } = useTranslation('entry');
  const { errors } = useFormState<EntryFormValues>();
  const invalidLabels = VALIDATED_FIELDS.filter((field) => errors[field]).map((field) =>
    t(`fields.${field}`),
  );

  function getErrorMessage(): string | null {
    if (invalidLabels.length > 0) return t('errors.invalid', { fields: invalidLabels.join(', ') });
    if (hasWriteFailed) return t('errors.writeFailed');
    return hasAutosaveFailed ? t('errors.autosaveFailed') : null;
  }

  const errorMessage = getErrorMessage();
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label={t('save')} loading={isBusy} onPress={onSave} />
    </>
  );
}
