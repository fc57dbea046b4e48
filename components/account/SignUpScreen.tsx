import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { signUpSchema, type Credentials } from '@/domain/account/credentials';
import { registerUser } from '@/firebase/auth';
import { useCredentialsForm } from '@/hooks/account/useCredentialsForm';
import { useReturnWhenSignedIn } from '@/hooks/account/useReturnWhenSignedIn';
import { migrateGuestData } from '@/stores/guestData';

import { AuthPage } from './AuthPage';
import { EmailField, PasswordField } from './CredentialFields';
import { SubmitSection } from './SubmitSection';

async function registerGuest(credentials: Credentials): Promise<void> {
  await registerUser(credentials);
  // The account exists either way. After a failure, GuestDataBanner offers the move again.
  await migrateGuestData().catch(() => undefined);
}

export function SignUpScreen() {
  const { t } = useTranslation('account');
  const { email } = useLocalSearchParams<{ email?: string }>();
  const form = useCredentialsForm({
    schema: signUpSchema,
    initialEmail: email,
    onSubmit: registerGuest,
  });
  useReturnWhenSignedIn();

  return (
    <AuthPage title={t('signUp.title')} subtitle={t('signUp.subtitle')}>
      <EmailField form={form} />
      <PasswordField form={form} isNewPassword onSubmitEditing={form.submitForm} />
      <SubmitSection form={form} label={t('signUp.action')} />
      <Button
        variant="link"
        label={t('signUp.haveAccount')}
        onPress={() => router.replace({ pathname: '/sign-in', params: { email: form.getEmail() } })}
      />
    </AuthPage>
  );
}
