import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import { AccentRow, AppText, Chevron, Column, UpdatedStamp } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getResultTimestamp } from '@/domain/planning/resultDates';
import { encodeSearchParams } from '@/domain/planning/searchParams';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { CachedSearch } from '@/stores/cachedSearchStore';

export const RecentSearches = memo(function RecentSearches() {
  const { t } = useTranslation('search');
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Column gap="sm" style={styles.section}>
      <AppText variant="section">{t('recent.title')}</AppText>
      {searches.map((search) => (
        <RecentSearchRow key={JSON.stringify(search.request)} search={search} />
      ))}
    </Column>
  );
});

function RecentSearchRow({ search: { request, response } }: { search: CachedSearch }) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const { formatDistance, formatCoordinates } = useFormatter();
  const getText = useSpeciesText();
  const species = useSpecies(request.speciesId);
  if (!species?.supportedForSearch) return null;

  // There is no geocoder, so the nearest named forest identifies the area.
  const [landmark] = response.forests
    .filter((forest) => forest.name)
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return (
    <AccentRow
      accentColor={colors.primary}
      onPress={() => router.navigate({ pathname: '/results', params: encodeSearchParams(request) })}
    >
      <SpeciesThumbnail species={species} size={56} />
      <Column fill>
        <AppText variant="heading">{getText(species).commonName}</AppText>
        <AppText variant="caption">
          {t('recent.area', {
            radius: formatDistance(request.radiusKm),
            landmark: landmark?.name ?? formatCoordinates(request.origin),
          })}
        </AppText>
        <UpdatedStamp timestamp={getResultTimestamp(response)} />
      </Column>
      <Chevron />
    </AccentRow>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
