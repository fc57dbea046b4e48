import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
  diameter: number;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCircle({ icon, tone, diameter, iconSize, style }: IconCircleProps) {
  const { background, foreground } = useTheme().colors.tone[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: background },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
