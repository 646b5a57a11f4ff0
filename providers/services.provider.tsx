import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '@/services/create-services';
import { startServices } from '@/services/start-services';

import { ServicesContext } from './services.context';

export interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the preferences have loaded, and runs the services while mounted. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [hasPreferences, setHasPreferences] = useState(false);

  useEffect(() => {
    void services.preferences.loadPreferences().then(() => setHasPreferences(true));
  }, [services]);

  useEffect(
    () => (hasPreferences ? startServices(services) : undefined),
    [hasPreferences, services],
  );

  return hasPreferences && <ServicesContext value={services}>{children}</ServicesContext>;
}
