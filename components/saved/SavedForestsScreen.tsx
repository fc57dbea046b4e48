import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CarShortcut } from '@/components/field/CarShortcut';
import { DataCredits } from '@/components/results/DataCredits';
import { RefreshStatus } from '@/components/results/RefreshStatus';
import { Button, EmptyState, ListScreen, LoadingState } from '@/components/ui';
import { useForestForecasts } from '@/context/ForestForecastsContext';
import { useSavedWeatherQuery } from '@/hooks/saved/useSavedWeatherQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { savedForestStore } from '@/stores/savedForestStore';

import { GuestDataBanner } from './GuestDataBanner';
import { SavedForestCard } from './SavedForestCard';

export function SavedForestsScreen() {
  const { t } = useTranslation('saved');
  const { colors } = useTheme();
  const forecasts = useForestForecasts();
  const weatherQuery = useSavedWeatherQuery();
  const { data, isError, isFetching, refetch } = weatherQuery;
  const isOutdated = !useIsOnline() || isError || data?.stale;
  const hasForests = forecasts !== null && forecasts.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (hasForests) void refetch({ cancelRefetch: false });
    }, [hasForests, refetch]),
  );

  return (
    <ListScreen
      title={t('title')}
      subtitle={hasForests ? t('subtitle', { count: forecasts.length }) : undefined}
      // A progress banner would shift the list under the user's finger on every opening.
      titleAction={
        isFetching && (
          <ActivityIndicator color={colors.primary} accessibilityLabel={t('refreshing')} />
        )
      }
      header={
        <>
          <GuestDataBanner />
          <CarShortcut />
          {hasForests && isOutdated && <RefreshStatus query={weatherQuery} />}
        </>
      }
      data={forecasts ?? []}
      initialNumToRender={4}
      keyExtractor={({ forest }) => forest.id}
      renderItem={({ item }) => <SavedForestCard forecast={item} />}
      ListEmptyComponent={forecasts ? <NoSavedForests /> : <LoadingState />}
      ListFooterComponent={
        hasForests ? (
          <DataCredits credits={forecasts.flatMap(({ saved }) => saved.credits)} />
        ) : null
      }
    />
  );
}

function NoSavedForests() {
  const { t } = useTranslation(['saved', 'common']);
  const status = savedForestStore.useStore((state) => state.status);
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('readFailed.title')}
        message={t('readFailed.message')}
      >
        <Button label={t('common:actions.retry')} onPress={savedForestStore.reloadData} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="bookmark-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="search" label={t('empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
