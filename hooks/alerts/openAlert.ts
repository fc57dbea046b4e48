import { router } from 'expo-router';

import type { AppAlert } from '@/domain/alerts/types';
import { openEntryForm } from '@/hooks/journal/openEntryForm';
import { openSavedForest } from '@/hooks/saved/openSavedForest';

export function openAlert(alert: AppAlert): void {
  switch (alert.kind) {
    case 'forest':
      return openSavedForest(alert.forecast.forest.id, alert.species.id, alert.day.date);
    case 'season':
      return router.navigate({ pathname: '/species/[id]', params: { id: alert.species.id } });
    case 'unidentified':
      return router.navigate({ pathname: '/identify', params: { entryId: alert.entry.id } });
    case 'syncFailure':
      return alert.entry ? openEntryForm(alert.entry.id) : router.navigate('/journal');
  }
}
