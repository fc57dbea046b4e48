import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  EmptyState,
  ErrorState,
  LoadingState,
  RetryButton,
} from '@/components/ui';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Species } from '@/domain/species/types';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCellWeather } from '@/hooks/weather/useCellWeather';

import { CurrentWeatherCard } from './CurrentWeatherCard';
import { ForecastCard } from './ForecastCard';
import { RainHistoryCard } from './RainHistoryCard';

export function WeatherReport({ location, species }: { location: Coordinates; species: Species }) {
  const { t } = useTranslation(['weather', 'common']);
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { weather, error, isFetching, refetch } = useCellWeather(location);

  if (!weather) {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('notCached.title')}
          message={t('notCached.message')}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState message={t('loading')} />
    );
  }

  return (
    <>
      {isOnline && (error || weather.stale) && (
        <Banner
          tone="warning"
          title={t('common:refreshFailed')}
          message={error ? getErrorMessage(error) : t('stale')}
        >
          <RetryButton loading={isFetching} onPress={refetch} />
        </Banner>
      )}
      <CurrentWeatherCard weather={weather} isRefreshing={isFetching} />
      <AppText variant="section">{t('history.title')}</AppText>
      <RainHistoryCard weather={weather} requirements={species} />
      <AppText variant="section">{t('forecast.title')}</AppText>
      <ForecastCard weather={weather} species={species} />
      <AppText variant="caption" centered>
        {t('credit')}
      </AppText>
    </>
  );
}
