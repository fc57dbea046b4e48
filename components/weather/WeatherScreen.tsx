import { updateLastSearch, useLastSearch } from '@/stores/searchStore';

import { WeatherPage } from './WeatherPage';

/** Opened from the menu. It shares its species and location with Home. */
export function WeatherScreen() {
  const lastSearch = useLastSearch();
  return (
    <WeatherPage
      speciesId={lastSearch.speciesId}
      location={lastSearch.origin}
      onSpeciesChange={(speciesId) => updateLastSearch({ speciesId })}
      onLocationChange={(origin) => updateLastSearch({ origin })}
    />
  );
}
