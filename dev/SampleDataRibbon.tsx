import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

import { devSettings } from './devSettings';

const sampleSources = [
  devSettings.usesFakeWeather && 'weather',
  devSettings.usesFakeVision && 'identification',
].filter(Boolean);

export function SampleDataRibbon() {
  const { background, foreground } = useTheme().colors.tone.warning;
  if (sampleSources.length === 0) return null;
  return (
    <AppText
      centered
      variant="caption"
      color={foreground}
      style={[
        styles.ribbon,
        { backgroundColor: background, paddingBottom: initialWindowMetrics?.insets.bottom },
      ]}
    >
      Sample {sampleSources.join(' and ')}, not real
    </AppText>
  );
}

const styles = StyleSheet.create({
  ribbon: { flexShrink: 0, fontSize: 11 },
});
