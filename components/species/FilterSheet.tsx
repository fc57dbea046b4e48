import { useTranslation } from 'react-i18next';

import { AppText, Button, Chip, Column, Row, Sheet } from '@/components/ui';
import { FOREST_TYPES } from '@/domain/forests/types';
import { EMPTY_FILTERS, type SpeciesFilters } from '@/domain/species/filters';
import { EDIBILITIES, UNDERSIDES } from '@/domain/species/types';

interface FilterSheetProps {
  visible: boolean;
  filters: SpeciesFilters;
  matchCount: number;
  onChange: (filters: SpeciesFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, matchCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['species', 'common']);
  return (
    <Sheet visible={visible} title={t('filters.title')} onClose={onClose}>
      <FilterGroup
        label={t('filters.edibility')}
        options={EDIBILITIES}
        getOptionLabel={(edibility) => t(`edibility.${edibility}`)}
        selection={filters.edibilities}
        onChange={(edibilities) => onChange({ ...filters, edibilities })}
      />
      <FilterGroup
        label={t('traits.underside')}
        options={UNDERSIDES}
        getOptionLabel={(underside) => t(`traitValues.underside.${underside}`)}
        selection={filters.undersides}
        onChange={(undersides) => onChange({ ...filters, undersides })}
      />
      <FilterGroup
        label={t('filters.forestType')}
        options={FOREST_TYPES}
        getOptionLabel={(forestType) => t(`common:forestTypes.${forestType}`)}
        selection={filters.forestTypes}
        onChange={(forestTypes) => onChange({ ...filters, forestTypes })}
      />
      <Button label={t('filters.show', { count: matchCount })} onPress={onClose} />
      <Button variant="link" label={t('filters.clear')} onPress={() => onChange(EMPTY_FILTERS)} />
    </Sheet>
  );
}

interface FilterGroupProps<Option> {
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  selection: Option[];
  onChange: (selection: Option[]) => void;
}

function FilterGroup<Option extends string>({
  label,
  options,
  getOptionLabel,
  selection,
  onChange,
}: FilterGroupProps<Option>) {
  function toggleOption(option: Option) {
    const isSelected = selection.includes(option);
    onChange(isSelected ? selection.filter((other) => other !== option) : [...selection, option]);
  }

  return (
    <Column gap="sm" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            selected={selection.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
