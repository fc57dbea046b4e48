import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, OfflineBanner } from '@/components/ui';
import { encodeSearchParams } from '@/domain/planning/searchParams';
import { SEARCH_RADII_KM, type SearchRequest, type SearchResponse } from '@/domain/search/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { updateLastSearch } from '@/stores/searchStore';

export function NoForests({
  request,
  response,
}: {
  request: SearchRequest;
  response: SearchResponse;
}) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatter();
  const isOnline = useIsOnline();
  const { covered, nearestCoverage } = response;
  const nextRadiusKm = SEARCH_RADII_KM.find((radiusKm) => radiusKm > request.radiusKm);
  const suggestsWiderRadius = covered && nextRadiusKm !== undefined;

  function getMessage(): string | undefined {
    if (!covered) return t('empty.notCovered');
    return suggestsWiderRadius ? t('empty.widen') : undefined;
  }

  function changeRequest(changes: Partial<SearchRequest>): void {
    const changedRequest = { ...request, ...changes };
    updateLastSearch({ origin: changedRequest.origin });
    router.setParams(encodeSearchParams(changedRequest));
  }

  return (
    <>
      <OfflineBanner />
      <EmptyState
        icon="forest"
        title={t('empty.title', { radius: formatDistance(request.radiusKm) })}
        message={getMessage()}
      >
        {!suggestsWiderRadius && nearestCoverage && (
          <Button
            icon="navigate"
            label={t('empty.searchNearest', {
              region: nearestCoverage.regionName,
              distance: formatDistance(nearestCoverage.distanceKm),
            })}
            disabled={!isOnline}
            onPress={() => changeRequest({ origin: nearestCoverage.origin })}
          />
        )}
        {nextRadiusKm && (
          <Button
            variant={covered ? 'primary' : 'secondary'}
            icon="expand"
            label={t('empty.searchWider', { radius: formatDistance(nextRadiusKm) })}
            disabled={!isOnline}
            onPress={() => changeRequest({ radiusKm: nextRadiusKm })}
          />
        )}
      </EmptyState>
    </>
  );
}
