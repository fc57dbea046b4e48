import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoodleBackground } from '@/components/brand/DoodleBackground';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import type { SessionUser } from '@/firebase/auth';
import { useSessionStore } from '@/stores/sessionStore';

import { SignInButtons } from './SignInButtons';

const FEATURE_ICONS = { journal: 'book', identify: 'camera', account: 'person' } as const;

interface SignInGateProps {
  feature: keyof typeof FEATURE_ICONS;
  children: (user: SessionUser) => ReactNode;
}

/** Invites a guest to sign in. The children remount, and so lose their state, for each account. */
export function SignInGate({ feature, children }: SignInGateProps) {
  const { t } = useTranslation('account');
  const { status, user } = useSessionStore();
  if (user) return <Fragment key={user.uid}>{children(user)}</Fragment>;

  return (
    <Screen
      title={t(`gate.${feature}.screenTitle`)}
      background={status === 'guest' && <DoodleBackground />}
    >
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FEATURE_ICONS[feature]}
          title={t(`gate.${feature}.title`)}
          message={t(`gate.${feature}.message`)}
        >
          <SignInButtons />
        </EmptyState>
      )}
    </Screen>
  );
}
