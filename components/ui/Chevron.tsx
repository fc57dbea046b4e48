import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** Marks a row that opens another screen. */
export function Chevron() {
  const { colors } = useTheme();
  return <Icon name="chevron-forward" size={18} color={colors.textSecondary} />;
}
