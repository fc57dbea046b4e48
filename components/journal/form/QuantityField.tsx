import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components/ui';
import { MAX_QUANTITY } from '@/domain/journal/limits';
import { parseQuantity } from '@/domain/journalForm/formValues';
import { useEntryField } from '@/hooks/journal/useEntryField';
import { useTheme } from '@/hooks/useTheme';

export function QuantityField() {
  const { t } = useTranslation('entry');
  const { colors } = useTheme();
  const { value, setValue, registerInput, error } = useEntryField('quantity', MAX_QUANTITY);
  const quantity = parseQuantity(value) || 0;

  return (
    <TextField
      ref={registerInput}
      label={t('fields.quantity')}
      value={value}
      onChangeText={setValue}
      error={error}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon="remove"
            color={colors.primary}
            label={t('quantity.decrease')}
            disabled={quantity === 0}
            onPress={() => setValue(String(quantity - 1))}
          />
          <IconButton
            icon="add"
            color={colors.primary}
            label={t('quantity.increase')}
            disabled={quantity >= MAX_QUANTITY}
            onPress={() => setValue(String(quantity + 1))}
          />
        </>
      }
    />
  );
}
