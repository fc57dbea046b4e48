import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: string;
}

export function ProgressBar({ value, max, label, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill },
});
