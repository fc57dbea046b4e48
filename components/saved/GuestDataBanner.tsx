import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FieldError } from '@/components/ui';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { useAccountId } from '@/hooks/useAccountId';
import { hasGuestLocations, migrateGuestData } from '@/stores/guestData';
import { useSessionStore } from '@/stores/sessionStore';

/** Signing in takes nothing over unasked, because the guest may have been someone else. */
export function GuestDataBanner() {
  const { t } = useTranslation('saved');
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const isFocused = useIsFocused();
  const { runAction, errorMessage } = useStorageAction();
  const { data: hasLocations, refetch } = useQuery({
    queryKey: [useAccountId(), 'hasGuestLocations'],
    queryFn: hasGuestLocations,
    enabled: isSignedIn && isFocused,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  if (!hasLocations) return null;
  return (
    <Banner icon="bookmark" title={t('guestData.title')} message={t('guestData.message')}>
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        variant="secondary"
        label={t('guestData.action')}
        onPress={() => runAction(migrateGuestData, { onSuccess: () => refetch() })}
      />
    </Banner>
  );
}
