import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { forgotPasswordSchema } from '@/domain/account/credentials';
import { sendPasswordLink } from '@/firebase/auth';
import { useCredentialsForm } from '@/hooks/account/useCredentialsForm';
import { navigateBack } from '@/hooks/navigateBack';

import { AuthPage } from './AuthPage';
import { EmailField } from './CredentialFields';
import { SubmitSection } from './SubmitSection';

export function ForgotPasswordScreen() {
  const { t, i18n } = useTranslation('account');
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useCredentialsForm({
    schema: forgotPasswordSchema,
    initialEmail: params.email,
    onSubmit: ({ email }) => sendPasswordLink(email, i18n.language),
  });

  return (
    <AuthPage title={t('forgotPassword.title')} subtitle={t('forgotPassword.subtitle')}>
      <EmailField form={form} isLastField />
      {form.isSuccess && (
        <Banner
          icon="mail"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage')}
        />
      )}
      <SubmitSection
        form={form}
        label={t(form.isSuccess ? 'forgotPassword.sendAgain' : 'forgotPassword.action')}
      />
      <Button
        variant="link"
        label={t('forgotPassword.back')}
        onPress={() => navigateBack('/sign-in')}
      />
    </AuthPage>
  );
}
