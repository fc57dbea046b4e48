import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function Divider({ color }: { color?: string }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: color ?? colors.divider }} />;
}
