import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, Screen } from '@/components/ui';
import { signInSchema } from '@/domain/account/credentials';
import type { SessionUser } from '@/firebase/auth';
import { useCredentialsForm } from '@/hooks/account/useCredentialsForm';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { navigateBack } from '@/hooks/navigateBack';

import { PasswordField } from './CredentialFields';
import { SubmitSection } from './SubmitSection';

export function DeleteAccountForm({
  user,
  onDeleted,
}: {
  user: SessionUser;
  onDeleted: () => void;
}) {
  const { t } = useTranslation(['account', 'common']);
  const entryCount = useJournalEntries().entries.length;
  const deleteAccount = useDeleteAccount(user, onDeleted);
  const form = useCredentialsForm({
    schema: signInSchema,
    initialEmail: user.email,
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <Screen title={t('deletion.title')} subtitle={user.email}>
      <Card>
        <Banner
          tone="warning"
          title={t('deletion.warningTitle')}
          message={t('deletion.warningMessage')}
        />
        {entryCount > 0 && (
          <>
            <AppText>{t('deletion.exportHint', { count: entryCount })}</AppText>
            <Button
              variant="secondary"
              icon="book"
              label={t('deletion.openJournal')}
              disabled={form.isPending}
              onPress={() => router.dismissTo('/journal')}
            />
          </>
        )}
      </Card>
      <Card>
        <AppText>{t('deletion.passwordPrompt')}</AppText>
        <PasswordField form={form} />
        <SubmitSection form={form} variant="danger" label={t('deletion.confirm')} />
        {form.canRetry && <AppText variant="caption">{t('deletion.interrupted')}</AppText>}
        <Button
          variant="link"
          label={t('common:actions.cancel')}
          disabled={form.isPending}
          onPress={() => navigateBack('/settings')}
        />
      </Card>
    </Screen>
  );
}
