import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createCallsService } from '@/services/calls/calls.service';
import { createPreferencesService } from '@/services/preferences.service';
import type { CallDependencies } from '@/types/dependencies.types';
import { reportError, runDetached } from '@/utils/report-error';

import { CallContext } from './call.context';

interface CallProviderProps {
  dependencies: CallDependencies;
  children: ReactNode;
}

/** Never rejects: without regions, numbers are only formatted less well. */
async function readDeviceRegions({ telecom }: CallDependencies): Promise<string[]> {
  try {
    return await telecom.getParsingRegions();
  } catch (error) {
    reportError('read parsing regions', error);
    return [];
  }
}

/**
 * Renders `children` once the language and the calls are known. Until then the native call
 * screen covers this root, and a call can be answered there.
 */
export function CallProvider({ dependencies, children }: CallProviderProps): ReactNode {
  const { telecom } = dependencies;
  const [calls] = useState(() => createCallsService(dependencies));
  const [deviceRegions, setDeviceRegions] = useState<string[] | null>(null);
  const areCallsLoaded = useStore(calls.store, (state) => state.isLoaded);
  const services = useMemo(
    () => (areCallsLoaded && deviceRegions ? { telecom, calls, deviceRegions } : null),
    [areCallsLoaded, telecom, calls, deviceRegions],
  );

  useEffect(() => calls.start(), [calls]);

  useEffect(() => {
    const languageLoad = createPreferencesService(dependencies).loadPreferences();
    const load = Promise.all([readDeviceRegions(dependencies), languageLoad]);
    runDetached(
      'prepare call screen',
      load.then(([regions]) => setDeviceRegions(regions)),
    );
  }, [dependencies]);

  useEffect(() => {
    if (services) runDetached('show call screen', services.telecom.notifyCallScreenReady());
  }, [services]);

  return services && <CallContext value={services}>{children}</CallContext>;
}
