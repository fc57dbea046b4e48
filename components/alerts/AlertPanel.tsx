import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ModalBackdrop,
  Row,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createDismissals } from '@/domain/alerts/dismissals';
import type { AppAlert } from '@/domain/alerts/types';
import { openAlert } from '@/hooks/alerts/openAlert';
import { useStorageAction } from '@/hooks/saved/useStorageAction';
import { useTheme } from '@/hooks/useTheme';
import { addDismissals } from '@/stores/alertStore';

import { AlertRow } from './AlertRow';

const MAX_PANEL_WIDTH = 400;

export function AlertPanel({ alerts, onClose }: { alerts: AppAlert[]; onClose: () => void }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { colors } = useTheme();
  const { top, right, bottom } = useSafeAreaInsets();
  const { runAction, errorMessage } = useStorageAction();
  const offsetX = useSharedValue(MAX_PANEL_WIDTH);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  useEffect(() => offsetX.set(withTiming(0)), [offsetX]);

  function dismissAlerts(dismissed: AppAlert[]): void {
    runAction(() => addDismissals(createDismissals(dismissed)));
  }

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    navigate();
  }

  return (
    <ModalBackdrop visible label={t('title')} onClose={onClose} style={styles.backdrop}>
      <Animated.View
        style={[
          styles.panel,
          {
            backgroundColor: colors.page,
            paddingTop: top,
            paddingRight: right,
            paddingBottom: bottom,
          },
          slideStyle,
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="title">{t('title')}</AppText>
          <IconButton icon="close" size={28} label={t('common:actions.close')} onPress={onClose} />
        </Row>
        <FlatList
          data={alerts}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <AlertRow
              alert={item}
              onOpen={() => closeAndNavigate(() => openAlert(item))}
              onDismiss={() => dismissAlerts([item])}
            />
          )}
          ListHeaderComponent={
            errorMessage ? <Banner tone="danger" message={errorMessage} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                variant="secondary"
                label={t('empty.action')}
                onPress={() => closeAndNavigate(() => router.navigate('/saved'))}
              />
            </EmptyState>
          }
          ListFooterComponent={
            alerts.length > 1 ? (
              <Button
                variant="link"
                label={t('dismissAll')}
                onPress={() => dismissAlerts(alerts)}
              />
            ) : null
          }
        />
      </Animated.View>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'flex-end', overflow: 'hidden' },
  panel: { flex: 1, width: '92%', maxWidth: MAX_PANEL_WIDTH },
  header: { justifyContent: 'space-between', padding: spacing.xs, paddingLeft: spacing.lg },
  list: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});
