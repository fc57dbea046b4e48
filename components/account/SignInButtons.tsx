import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

/** Both screens return to the current one after signing in. */
export function SignInButtons() {
  const { t } = useTranslation('account');
  return (
    <>
      <Button label={t('signIn.action')} onPress={() => router.navigate('/sign-in')} />
      <Button
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => router.navigate('/sign-up')}
      />
    </>
  );
}
