import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

import { DeleteAccountForm } from './DeleteAccountForm';
import { SignInGate } from './SignInGate';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  const [isDeleted, setIsDeleted] = useState(false);

  if (!isDeleted) {
    return (
      <SignInGate feature="account">
        {(user) => <DeleteAccountForm user={user} onDeleted={() => setIsDeleted(true)} />}
      </SignInGate>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="checkmark"
        title={t('deletion.doneTitle')}
        message={t('deletion.doneMessage')}
      >
        <Button label={t('common:actions.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
