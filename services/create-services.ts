import type { Dependencies } from '@/types/dependencies.types';

import { createPreferencesService, type PreferencesService } from './preferences.service';

export interface Services {
  /** For hooks that use a device interface as it is. */
  device: Dependencies;
  preferences: PreferencesService;
}

/** Does no I/O. The `main` root and the background task share one result. */
export function createServices(device: Dependencies): Services {
  const preferences = createPreferencesService(device);
  return { device, preferences };
}
