import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import type { MapViewProps } from '@/context/mapTypes';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/hooks/useTheme';

interface MapCardProps extends MapViewProps {
  style?: StyleProp<ViewStyle>;
  /** Overlays, positioned absolutely by the caller. */
  children?: ReactNode;
}

/** The injected map in a rounded frame that grows to fill its parent. */
export function MapCard({ style, children, ...mapProps }: MapCardProps) {
  const { MapView } = useServices();
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.mapGround }, style]}>
      <MapView {...mapProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 320, borderRadius: radii.card, overflow: 'hidden' },
});
