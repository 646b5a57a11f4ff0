import type { Unsubscribe } from '@/types/device.types';
import { runDetached } from '@/utils/report-error';

import type { Services } from './create-services';
import { startLiveUpdates } from './live-updates';

/** Call once the preferences have loaded. Waits for no I/O, so the dial pad is usable at once. */
export function startServices(services: Services): Unsubscribe {
  runDetached('load directory', services.directory.loadDirectory());
  runDetached('load favourites', services.favourites.loadFavourites());
  runDetached('load notices', services.notices.loadNotices());

  const subscriptions = [
    services.calls.start(),
    services.permissions.start(),
    services.connectivity.start(),
    services.regions.start(),
    services.telecomConfiguration.start(),
    services.contacts.start(),
    services.callerId.start(),
    services.callerIdSnapshot.start(),
    services.callLog.start(),
    services.blockedNumbers.start(),
    services.updates.start(),
    startLiveUpdates({ ...services.device, ...services }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
