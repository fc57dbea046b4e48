import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: string;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
