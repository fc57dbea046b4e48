import { useTranslation } from 'react-i18next';

import { AppText, TextField } from '@/components/ui';
import { MAX_NOTES_LENGTH } from '@/domain/journal/limits';
import { useEntryField } from '@/hooks/journal/useEntryField';

const COUNTER_THRESHOLD = 0.9 * MAX_NOTES_LENGTH;

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NotesField() {
  const { t } = useTranslation('entry');
  const { value, setValue, registerInput, error } = useEntryField('notes', MAX_NOTES_LENGTH);
  return (
    <>
      <TextField
        ref={registerInput}
        multiline
        label={t('fields.notes')}
        placeholder={t('notes.placeholder')}
        value={value}
        onChangeText={setValue}
        error={error}
      />
      {value.length >= COUNTER_THRESHOLD && (
        <AppText variant="caption">
          {t('notes.counter', { length: value.length, limit: MAX_NOTES_LENGTH })}
        </AppText>
      )}
    </>
  );
}
