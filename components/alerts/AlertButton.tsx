import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AlertCenterContext } from './AlertCenter';

const MAX_BADGE_COUNT = 99;

export function AlertButton() {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const { alertCount, openPanel } = useContext(AlertCenterContext);
  const hasAlerts = alertCount > 0;
  return (
    <View>
      <IconButton
        icon={hasAlerts ? 'notifications' : 'notifications-outline'}
        size={26}
        label={hasAlerts ? t('buttonLabel', { alertCount }) : t('title')}
        onPress={openPanel}
      />
      {hasAlerts && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.page }]}
        >
          <AppText color={colors.onDanger} maxFontSizeMultiplier={1.2} style={styles.count}>
            {alertCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : alertCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
});
