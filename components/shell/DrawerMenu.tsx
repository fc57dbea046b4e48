import { router, usePathname } from 'expo-router';
import { useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MenuProfile } from '@/components/account/MenuProfile';
import { MenuSignOut } from '@/components/account/MenuSignOut';
import { spacing } from '@/constants/theme';

import { MenuItem } from './MenuItem';

const MENU_ROUTES = [
  { key: 'home', href: '/', icon: 'compass' },
  { key: 'saved', href: '/saved', icon: 'bookmark' },
  { key: 'weather', href: '/weather', icon: 'rainy' },
  { key: 'encyclopedia', href: '/encyclopedia', icon: 'mushroom' },
  { key: 'identify', href: '/identify', icon: 'camera' },
  { key: 'journal', href: '/journal', icon: 'book' },
  { key: 'poisoning', href: '/poisoning', icon: 'medkit' },
  { key: 'settings', href: '/settings', icon: 'settings' },
] as const;

export function DrawerMenu({ navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation('shell');
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';

  return (
    <ScrollView
      role="navigation"
      aria-hidden={isClosed}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <MenuProfile onNavigate={() => navigation.closeDrawer()} />
      {MENU_ROUTES.map(({ key, href, icon }) => (
        <MenuItem
          key={key}
          icon={icon}
          label={t(`menu.${key}`)}
          selected={pathname === href}
          onPress={() => {
            navigation.closeDrawer();
            router.navigate(href);
          }}
        />
      ))}
      <MenuSignOut />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
