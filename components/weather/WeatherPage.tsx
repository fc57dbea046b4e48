import { useTranslation } from 'react-i18next';

import { OfflineBanner, Screen } from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useSearchableSpecies } from '@/hooks/search/useSearchableSpecies';
import { useCatalog } from '@/hooks/species/useCatalog';

import { LocationPrompt } from './LocationPrompt';
import { SelectionCard } from './SelectionCard';
import { WeatherReport } from './WeatherReport';

interface WeatherPageProps {
  /** A missing or unknown id selects the first species of the picker. */
  speciesId: string | null;
  location: Coordinates | null;
  onSpeciesChange: (speciesId: string) => void;
  onLocationChange: (location: Coordinates) => void;
}

export function WeatherPage({
  speciesId,
  location,
  onSpeciesChange,
  onLocationChange,
}: WeatherPageProps) {
  const { t } = useTranslation('weather');
  const catalog = useCatalog();
  const { options } = useSearchableSpecies(location);
  const species = options.find(({ id }) => id === speciesId) ?? options[0] ?? catalog.species[0];

  return (
    <Screen title={t('title')}>
      <OfflineBanner message={t('offline')} />
      {location ? (
        <>
          <SelectionCard
            species={species}
            location={location}
            onSpeciesChange={onSpeciesChange}
            onLocationChange={onLocationChange}
          />
          <WeatherReport species={species} location={location} />
        </>
      ) : (
        <LocationPrompt onSelect={onLocationChange} />
      )}
    </Screen>
  );
}
