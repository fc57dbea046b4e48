import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Row } from './Layout';

export interface SelectionProps<Value> {
  /** Read by screen readers; not displayed. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of wrapping chips. `compact` chips share the row's width. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  compact,
}: SelectionProps<Value> & { compact?: boolean }) {
  return (
    <Row wrap gap={compact ? 'xs' : 'sm'} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={compact && styles.compactChip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  compactChip: { flexGrow: 1, paddingHorizontal: 2 },
});
