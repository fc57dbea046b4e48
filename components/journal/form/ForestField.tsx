import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Chip, Column, Row, TextField } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import { MAX_FOREST_NAME_LENGTH } from '@/domain/journal/limits';
import type { ForestSuggestion } from '@/domain/journalForm/suggestForests';
import { useEntryField } from '@/hooks/journal/useEntryField';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useKnownForests } from '@/hooks/search/useKnownForests';

interface ForestFieldProps {
  location: Coordinates | null;
  suggestions: ForestSuggestion[];
}

export function ForestField({ location, suggestions }: ForestFieldProps) {
  const { t } = useTranslation('entry');
  const { getForestLabel } = useForestLabel();
  const { value, setValue, registerInput, error } = useEntryField('forest', MAX_FOREST_NAME_LENGTH);
  const linkedForest = useKnownForests().find(({ id }) => id === value.id);
  const offers = suggestions.some(({ forest }) => forest.id === value.id) ? [] : suggestions;

  return (
    <Column gap="sm">
      <TextField
        ref={registerInput}
        label={t('fields.forest')}
        placeholder={t('forest.placeholder')}
        value={value.name}
        onChangeText={(name) => setValue({ id: null, name })}
        error={error}
      />
      {offers.length > 0 && (
        <AppText variant="caption">
          {t(offers[0].containsLocation ? 'forest.enclosing' : 'forest.nearby')}
        </AppText>
      )}
      <Row wrap>
        {offers.map(({ forest, containsLocation }) => (
          <Chip
            key={forest.id}
            icon="add"
            label={getForestLabel(forest, containsLocation ? null : location)}
            onPress={() => setValue({ id: forest.id, name: getForestLabel(forest, null) })}
          />
        ))}
        {linkedForest && (
          <Chip
            icon="forest"
            label={t('forest.open')}
            onPress={() =>
              router.push({ pathname: '/forest/[id]', params: { id: linkedForest.id } })
            }
          />
        )}
      </Row>
    </Column>
  );
}
