import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useAlerts } from '@/hooks/alerts/useAlerts';

import { AlertPanel } from './AlertPanel';

export const AlertCenterContext = createContext({ alertCount: 0, openPanel: () => {} });

/** Computes the alerts and holds the panel once, for the AlertButton of every mounted header. */
export function AlertCenter({ children }: { children: ReactNode }) {
  const alerts = useAlerts();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const contextValue = useMemo(
    () => ({ alertCount: alerts.length, openPanel: () => setIsPanelOpen(true) }),
    [alerts.length],
  );
  return (
    <AlertCenterContext value={contextValue}>
      {children}
      {isPanelOpen && <AlertPanel alerts={alerts} onClose={() => setIsPanelOpen(false)} />}
    </AlertCenterContext>
  );
}
