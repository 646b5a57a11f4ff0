import type { StoreApi } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/connectivity.service';
import type { CallerIdSnapshotService } from '@/services/directory/caller-id-snapshot.service';
import type { DirectoryService } from '@/services/directory/directory.service';
import type { PreferencesService } from '@/services/preferences.service';
import type { Backend } from '@/types/backend.types';
import type { AppLifecycle } from '@/types/device.types';
import type { Files } from '@/types/files.types';
import type { UpdatesState } from '@/types/updates.types';

export interface UpdatesServiceOptions {
  backend: Backend;
  files: Files;
  lifecycle: AppLifecycle;
  directory: DirectoryService;
  callerIdSnapshot: CallerIdSnapshotService;
  preferences: PreferencesService;
  connectivity: ConnectivityService;
}

/** What the parts of the updates service share. */
export interface UpdateContext extends UpdatesServiceOptions {
  store: StoreApi<UpdatesState>;
}
