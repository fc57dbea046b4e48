import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuItem } from '@/components/shell/MenuItem';
import { useTheme } from '@/hooks/useTheme';
import { useSessionStore } from '@/stores/sessionStore';

import { SignOutDialog } from './SignOutDialog';

/** Renders nothing for a guest. */
export function MenuSignOut() {
  const { t } = useTranslation('account');
  const { menu } = useTheme().colors;
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!isSignedIn) return null;

  return (
    <>
      <MenuItem
        icon="log-out"
        label={t('signOut.action')}
        color={menu.signOut}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog visible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}
