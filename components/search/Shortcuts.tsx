import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';

const SHORTCUTS = [
  { key: 'identify', href: '/identify', icon: 'camera' },
  { key: 'journal', href: '/journal', icon: 'book' },
  { key: 'weather', href: '/weather', icon: 'rainy' },
] as const;

export const Shortcuts = memo(function Shortcuts() {
  const { t } = useTranslation('shell');
  return (
    <Row wrap gap="xs">
      {SHORTCUTS.map(({ key, href, icon }) => (
        <Chip
          key={key}
          icon={icon}
          label={t(`menu.${key}`)}
          onPress={() => router.navigate(href)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
