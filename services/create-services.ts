import { createUserDatabase } from '@/database/user/user-database';
import type { Dependencies } from '@/types/dependencies.types';

import { createCallRequestsService, type CallRequestsService } from './call-requests.service';
import { createCallerIdService, type CallerIdService } from './caller-id.service';
import {
  createBlockedNumbersService,
  type BlockedNumbersService,
} from './calls/blocked-numbers.service';
import { createCallLogService, type CallLogService } from './calls/call-log.service';
import { createCallsService, type CallsService } from './calls/calls.service';
import {
  createTelecomConfigurationService,
  type TelecomConfigurationService,
} from './calls/telecom-configuration.service';
import { createConnectivityService, type ConnectivityService } from './connectivity.service';
import { createContactExportService, type ContactExportService } from './contact-export.service';
import { createContactsService, type ContactsService } from './contacts/contacts.service';
import {
  createDialPadSearchService,
  type DialPadSearchService,
} from './dial-pad/dial-pad-search.service';
import { createDialPadService, type DialPadService } from './dial-pad/dial-pad.service';
import { createDialerService, type DialerService } from './dialer.service';
import {
  createCallerIdSnapshotService,
  type CallerIdSnapshotService,
} from './directory/caller-id-snapshot.service';
import { createDirectoryService, type DirectoryService } from './directory/directory.service';
import { createListingsService, type ListingsService } from './directory/listings.service';
import { createFavouritesService, type FavouritesService } from './favourites.service';
import { createNoticesService, type NoticesService } from './notices/notices.service';
import { createPermissionsService, type PermissionsService } from './permissions.service';
import { createPreferencesService, type PreferencesService } from './preferences.service';
import { createRegionsService, type RegionsService } from './regions.service';
import { createSearchService, type SearchService } from './search.service';
import { createUpdatesService, type UpdatesService } from './updates/updates.service';

export interface Services {
  /** For hooks that use a device interface as it is. */
  device: Dependencies;
  blockedNumbers: BlockedNumbersService;
  callerId: CallerIdService;
  callerIdSnapshot: CallerIdSnapshotService;
  callLog: CallLogService;
  callRequests: CallRequestsService;
  calls: CallsService;
  connectivity: ConnectivityService;
  contactExport: ContactExportService;
  contacts: ContactsService;
  dialer: DialerService;
  dialPad: DialPadService;
  dialPadSearch: DialPadSearchService;
  directory: DirectoryService;
  favourites: FavouritesService;
  listings: ListingsService;
  notices: NoticesService;
  permissions: PermissionsService;
  preferences: PreferencesService;
  regions: RegionsService;
  search: SearchService;
  telecomConfiguration: TelecomConfigurationService;
  updates: UpdatesService;
}

/**
 * Does no I/O. The `main` root and the background task share one result.
 * Each layer contains the one before it, from which its factories pick what they declare.
 */
export function createServices(device: Dependencies): Services {
  const deviceLayer = {
    ...device,
    userDatabase: createUserDatabase(device.sqlite),
    calls: createCallsService(device),
    connectivity: createConnectivityService(device),
    dialer: createDialerService(device),
    directory: createDirectoryService(device),
    permissions: createPermissionsService(device),
    preferences: createPreferencesService(device),
  };
  const storageLayer = {
    ...deviceLayer,
    callerIdSnapshot: createCallerIdSnapshotService(deviceLayer),
    favourites: createFavouritesService(deviceLayer),
    listings: createListingsService(deviceLayer),
    notices: createNoticesService(deviceLayer),
    regions: createRegionsService(deviceLayer),
  };
  const sourceLayer = {
    ...storageLayer,
    blockedNumbers: createBlockedNumbersService(storageLayer),
    callLog: createCallLogService(storageLayer),
    callRequests: createCallRequestsService(storageLayer),
    contacts: createContactsService(storageLayer),
    telecomConfiguration: createTelecomConfigurationService(storageLayer),
    updates: createUpdatesService(storageLayer),
  };
  const featureLayer = {
    ...sourceLayer,
    callerId: createCallerIdService(sourceLayer),
    contactExport: createContactExportService(sourceLayer),
    dialPad: createDialPadService(sourceLayer),
    search: createSearchService(sourceLayer),
  };
  return { ...featureLayer, device, dialPadSearch: createDialPadSearchService(featureLayer) };
}
