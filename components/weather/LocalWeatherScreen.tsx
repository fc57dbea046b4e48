import { router, useLocalSearchParams } from 'expo-router';

import { coordinatesSchema } from '@/domain/geo/coordinatesSchema';

import { WeatherPage } from './WeatherPage';

/** Opened from a forest. Its species and location are route parameters and do not affect Home. */
export function LocalWeatherScreen() {
  const { lat, lon, speciesId } = useLocalSearchParams<{
    lat?: string;
    lon?: string;
    speciesId?: string;
  }>();
  const hasValidLocation = coordinatesSchema.isValidSync({ lat, lon });
  return (
    <WeatherPage
      speciesId={speciesId ?? null}
      location={hasValidLocation ? coordinatesSchema.cast({ lat, lon }) : null}
      onSpeciesChange={(selectedId) => router.setParams({ speciesId: selectedId })}
      onLocationChange={(location) =>
        router.setParams({ lat: String(location.lat), lon: String(location.lon) })
      }
    />
  );
}
