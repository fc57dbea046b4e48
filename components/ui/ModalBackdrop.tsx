import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoider } from './KeyboardAvoider';

interface ModalBackdropProps {
  visible: boolean;
  /** The dialog's accessible name. */
  label: string;
  onClose: () => void;
  /** Positions the children within the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal that closes on a press outside its children and on Android's back button. */
export function ModalBackdrop({ visible, label, onClose, style, children }: ModalBackdropProps) {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoider>
        <View style={[styles.backdrop, { backgroundColor: colors.scrim }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});
