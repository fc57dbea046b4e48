import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Divider } from '@/components/ui';
import { signInSchema } from '@/domain/account/credentials';
import { signInUser } from '@/firebase/auth';
import { useCredentialsForm } from '@/hooks/account/useCredentialsForm';
import { useReturnWhenSignedIn } from '@/hooks/account/useReturnWhenSignedIn';

import { AuthPage } from './AuthPage';
import { EmailField, PasswordField } from './CredentialFields';
import { SubmitSection } from './SubmitSection';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { email } = useLocalSearchParams<{ email?: string }>();
  const form = useCredentialsForm({
    schema: signInSchema,
    initialEmail: email,
    onSubmit: signInUser,
  });
  useReturnWhenSignedIn();

  return (
    <AuthPage title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <EmailField form={form} />
      <PasswordField form={form} onSubmitEditing={form.submitForm} />
      <SubmitSection form={form} label={t('signIn.action')} />
      <Button
        variant="link"
        label={t('forgotPassword.title')}
        onPress={() =>
          router.push({ pathname: '/forgot-password', params: { email: form.getEmail() } })
        }
      />
      <Divider />
      <Button
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => router.replace({ pathname: '/sign-up', params: { email: form.getEmail() } })}
      />
    </AuthPage>
  );
}
