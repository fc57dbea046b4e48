import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/account/Avatar';
import { SignInButtons } from '@/components/account/SignInButtons';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { AppText, Card, Column, Divider, LoadingState, Row } from '@/components/ui';
import { useSessionStore } from '@/stores/sessionStore';

import { SettingsLink } from './SettingsLink';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const { status, user } = useSessionStore();
  return (
    <Card>
      <AppText variant="section">{t('account.title')}</AppText>
      {status === 'loading' && <LoadingState />}
      {status === 'guest' && (
        <>
          <AppText>{t('account.guestMessage')}</AppText>
          <SignInButtons />
        </>
      )}
      {user && <AccountDetails email={user.email} />}
    </Card>
  );
}

function AccountDetails({ email }: { email: string }) {
  const { t } = useTranslation(['settings', 'account']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Row gap="md">
        <Avatar email={email} />
        <Column fill>
          <AppText variant="caption">{t('account.signedInAs')}</AppText>
          <AppText variant="label">{email}</AppText>
        </Column>
      </Row>
      <Column>
        <Divider />
        <SettingsLink
          icon="log-out-outline"
          label={t('account:signOut.action')}
          onPress={() => setIsDialogVisible(true)}
        />
        <Divider />
        <SettingsLink
          destructive
          icon="trash-outline"
          label={t('account.delete')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Column>
      <SignOutDialog visible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}
