import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, ChipGroup, Column } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { SEARCH_RADII_KM } from '@/domain/search/types';
import type { SearchForm } from '@/hooks/search/useSearchForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { updateLastSearch } from '@/stores/searchStore';
import { updateSettings } from '@/stores/settingsStore';

import { SpeciesSelector } from './SpeciesSelector';

export function SearchCard({ form }: { form: SearchForm }) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatter();
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <SpeciesSelector
        label={t('home.species')}
        species={form.species}
        location={form.lastOrigin}
        thumbnailSize={80}
        onChange={(speciesId) => updateLastSearch({ speciesId })}
      />
      <Column gap="sm">
        <AppText variant="label">{t('home.radius')}</AppText>
        <ChipGroup
          compact
          label={t('home.radius')}
          options={SEARCH_RADII_KM.map((radiusKm) => ({
            value: radiusKm,
            label: formatDistance(radiusKm),
          }))}
          value={form.radiusKm}
          onChange={(lastRadiusKm) => updateSettings({ lastRadiusKm })}
        />
      </Column>
      <Column>
        <Button
          icon="search"
          label={form.isLocating ? t('home.locating') : t('home.findForests')}
          loading={form.isLocating}
          disabled={!isOnline}
          onPress={() => form.searchFromCurrentLocation(form.species.id)}
        />
        <Button
          variant="link"
          icon="location-outline"
          label={t('home.choosePin')}
          disabled={!isOnline}
          onPress={form.openPinPicker}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
