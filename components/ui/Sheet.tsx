import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ModalBackdrop } from './ModalBackdrop';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes the window's height and does not scroll, for a child list or map. */
  fullHeight?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, fullHeight, children }: SheetProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalBackdrop
      visible={visible}
      label={title}
      onClose={onClose}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
    >
      <Column
        gap="md"
        fill={fullHeight}
        style={[
          styles.sheet,
          { backgroundColor: colors.page, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row>
          <AppText variant="section" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </Row>
        {fullHeight ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Column>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
});
