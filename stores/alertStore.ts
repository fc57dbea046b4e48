import { mergeDismissals, NO_DISMISSALS } from '@/domain/alerts/dismissals';
import {
  DEFAULT_ALERT_THRESHOLD,
  type AlertThreshold,
  type Dismissals,
} from '@/domain/alerts/types';

import { createAccountStore } from './createAccountStore';

interface AlertPreferences {
  /** Null until the user chooses one. */
  threshold: AlertThreshold | null;
  dismissals: Dismissals;
}

export const alertStore = createAccountStore<AlertPreferences>({
  name: 'alerts',
  version: 1,
  initialData: { threshold: null, dismissals: NO_DISMISSALS },
});

export function useAlertThreshold(): AlertThreshold {
  return alertStore.useStore((state) => state.data.threshold ?? DEFAULT_ALERT_THRESHOLD);
}

export function setAlertThreshold(threshold: AlertThreshold): Promise<void> {
  return alertStore.updateData((preferences) => ({ ...preferences, threshold }));
}

export function addDismissals(dismissals: Dismissals): Promise<void> {
  return alertStore.updateData((preferences) => ({
    ...preferences,
    dismissals: mergeDismissals(preferences.dismissals, dismissals),
  }));
}
