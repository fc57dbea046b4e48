import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDrawerTabIndex } from '@/hooks/useDrawerTabIndex';
import { useTheme } from '@/hooks/useTheme';
import { useSessionStore } from '@/stores/sessionStore';

import { Avatar } from './Avatar';

/** The side menu's header. `onNavigate` runs before it opens Settings or, for a guest, sign-in. */
export function MenuProfile({ onNavigate }: { onNavigate: () => void }) {
  const { t } = useTranslation('account');
  const { menu } = useTheme().colors;
  const user = useSessionStore((session) => session.user);
  const tabIndex = useDrawerTabIndex();

  function openAccount(): void {
    onNavigate();
    router.navigate(user ? '/settings' : '/sign-in');
  }

  return (
    <Touchable
      tabIndex={tabIndex}
      onPress={openAccount}
      style={[styles.profile, { borderBottomColor: menu.divider }]}
    >
      <Avatar email={user?.email} />
      <Column fill>
        <AppText variant="heading" color={menu.text}>
          {t(user ? 'profile.signedIn' : 'profile.guest')}
        </AppText>
        <AppText variant="caption" color={menu.text}>
          {user?.email ?? t('profile.guestHint')}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
  },
});
