import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesPickerSheet } from '@/components/species/SpeciesPickerSheet';
import { AppText, Column, Icon, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SearchForm } from '@/hooks/search/useSearchForm';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';
import { updateLastSearch } from '@/stores/searchStore';

import { SpeciesThumbnail } from './SpeciesThumbnail';

export function SpeciesSelector({ form: { species, options, getCaption } }: { form: SearchForm }) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const { commonName } = useSpeciesText()(species);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('home.species')}: ${commonName}, ${getCaption(species)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.row}
      >
        <SpeciesThumbnail species={species} size={80} />
        <Column fill>
          <AppText variant="caption">{t('home.species')}</AppText>
          <AppText variant="heading" style={styles.name}>
            {commonName}
          </AppText>
          <AppText variant="caption">{getCaption(species)}</AppText>
        </Column>
        <Icon name="chevron-down" color={colors.primary} />
      </Touchable>
      <SpeciesPickerSheet
        visible={isPickerOpen}
        title={t('home.chooseSpecies')}
        species={options}
        selectedId={species.id}
        getCaption={getCaption}
        onSelect={({ id }) => updateLastSearch({ speciesId: id })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { fontSize: 20, lineHeight: 26 },
});
