import { useState, type ComponentProps } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components/ui';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type Credentials,
  type CredentialsErrorKey,
} from '@/domain/account/credentials';
import type { CredentialsForm } from '@/hooks/account/useCredentialsForm';

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

export function EmailField({
  form,
  isLastField,
}: {
  form: CredentialsForm;
  isLastField?: boolean;
}) {
  return (
    <CredentialField
      form={form}
      name="email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint={isLastField ? 'send' : 'next'}
      onSubmitEditing={isLastField ? form.submitForm : form.focusPassword}
    />
  );
}

interface PasswordFieldProps {
  form: CredentialsForm;
  isNewPassword?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField({ form, isNewPassword, onSubmitEditing }: PasswordFieldProps) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CredentialField
      form={form}
      name="password"
      hint={isNewPassword ? t('fields.passwordHint', PASSWORD_LIMITS) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      onSubmitEditing={onSubmitEditing}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

interface CredentialFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  form: CredentialsForm;
  name: keyof Credentials;
}

function CredentialField({ form, name, ...inputProps }: CredentialFieldProps) {
  const { t } = useTranslation('account');
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          label={t(`fields.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          error={error && t(`validation.${error.message as CredentialsErrorKey}`, PASSWORD_LIMITS)}
          autoCapitalize="none"
          autoCorrect={false}
          {...inputProps}
        />
      )}
    />
  );
}
