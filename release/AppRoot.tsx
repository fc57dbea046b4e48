import { ExpoRoot } from 'expo-router';

import type { AppServices } from '@/context/services';
import { ServicesContext } from '@/context/ServicesContext';

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  );
}
