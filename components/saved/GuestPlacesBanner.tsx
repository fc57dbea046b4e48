import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FieldError } from '@/components/ui';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { useAccountId } from '@/hooks/useAccountId';
import { adoptGuestPlaces, hasGuestPlaces } from '@/stores/savedGuestData';
import { useSessionStore } from '@/stores/sessionStore';

/** Signing in takes nothing over unasked, because the guest may have been someone else. */
export function GuestPlacesBanner() {
  const { t } = useTranslation('saved');
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const isFocused = useIsFocused();
  const { runAction, errorMessage } = useStorageAction();
  const { data: hasPlaces, refetch } = useQuery({
    queryKey: [useAccountId(), 'hasGuestPlaces'],
    queryFn: hasGuestPlaces,
    enabled: isSignedIn && isFocused,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  if (!hasPlaces) return null;
  return (
    <Banner icon="bookmark" title={t('guestPlaces.title')} message={t('guestPlaces.message')}>
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        variant="secondary"
        label={t('guestPlaces.action')}
        onPress={() => runAction(adoptGuestPlaces, { onSuccess: () => refetch() })}
      />
    </Banner>
  );
}
