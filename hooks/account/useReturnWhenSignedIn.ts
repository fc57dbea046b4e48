import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { navigateBack } from '@/hooks/navigateBack';
import { useSessionStore } from '@/stores/sessionStore';

/** Follows the session instead of the request, because a sign-in can complete after its timeout. */
export function useReturnWhenSignedIn(): void {
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) navigateBack();
    }, [isSignedIn]),
  );
}
