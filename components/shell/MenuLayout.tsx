import { Drawer } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';

import { AlertButton } from '@/components/alerts/AlertButton';
import { AlertCenter } from '@/components/alerts/AlertCenter';
import { ForestForecastsProvider } from '@/components/saved/ForestForecastsProvider';
import { IconButton } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

import { AppHeader } from './AppHeader';
import { DrawerMenu } from './DrawerMenu';

const DRAWER_WIDTH = 272;

export function MenuLayout() {
  return (
    <ForestForecastsProvider>
      <AlertCenter>
        <MenuDrawer />
      </AlertCenter>
    </ForestForecastsProvider>
  );
}

function MenuDrawer() {
  const { t } = useTranslation('shell');
  const { colors } = useTheme();
  return (
    <Drawer
      backBehavior="history"
      drawerContent={(drawerProps) => <DrawerMenu {...drawerProps} />}
      screenOptions={{
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: colors.menu.background },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('closeMenu'),
        header: ({ navigation }) => (
          <AppHeader
            leading={
              <IconButton
                icon="menu"
                size={30}
                label={t('openMenu')}
                onPress={() => navigation.openDrawer()}
              />
            }
            trailing={<AlertButton />}
          />
        ),
      }}
    />
  );
}
