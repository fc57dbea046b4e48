import { useTranslation } from 'react-i18next';

import { Banner, Button, OfflineBanner } from '@/components/ui';
import type { CredentialsForm } from '@/hooks/account/useCredentialsForm';
import { useIsOnline } from '@/hooks/useIsOnline';

interface SubmitSectionProps {
  form: CredentialsForm;
  label: string;
  variant?: 'primary' | 'danger';
}

/** The submit button of an account form, below its offline and error states. */
export function SubmitSection({ form, label, variant }: SubmitSectionProps) {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineBanner message={t('needsSignal')} />
      {isOnline && form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null}
      <Button
        variant={variant}
        label={form.canRetry ? t('common:actions.retry') : label}
        loading={form.isPending}
        disabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
