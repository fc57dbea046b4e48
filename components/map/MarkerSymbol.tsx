import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radii } from '@/constants/theme';
import type { MapMarker } from '@/context/mapTypes';
import { useTheme } from '@/hooks/useTheme';

/** The dot of an `origin` marker, or the labelled disc of a `badge` marker. */
export function MarkerSymbol({ marker }: { marker: MapMarker }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.symbol,
        marker.kind === 'badge' && styles.badge,
        { backgroundColor: marker.color, borderColor: colors.onImage },
      ]}
    >
      <AppText variant="label" allowFontScaling={false} color={marker.textColor ?? colors.onImage}>
        {marker.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  badge: { minWidth: 34, height: 28, paddingHorizontal: 5, borderWidth: 2 },
});
