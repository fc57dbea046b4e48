import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '@/hooks/useTheme';

type IoniconsName = keyof typeof Ionicons.glyphMap;

/** A name that both sets define resolves to Ionicons. */
export type IconName = IoniconsName | keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control or text supplies the accessible name. */
export function Icon({ name, size = 22, color }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: color ?? colors.heading, 'aria-hidden': true };
  return isIoniconsName(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}

function isIoniconsName(name: IconName): name is IoniconsName {
  return name in Ionicons.glyphMap;
}
