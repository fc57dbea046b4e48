import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent and keeps its children above the keyboard. */
export function KeyboardAvoider({ children }: { children: ReactNode }) {
  const containerRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);

  // KeyboardAvoidingView measures itself relative to its parent, so it needs the header's height.
  const measureOffset = () => containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y));

  return (
    <View ref={containerRef} onLayout={measureOffset} style={styles.fill}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
