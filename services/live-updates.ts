import type { Backend } from '@/types/backend.types';
import type { AppLifecycle, Unsubscribe } from '@/types/device.types';

import type { ConnectivityService } from './connectivity.service';
import type { NoticesService } from './notices/notices.service';
import type { PreferencesService } from './preferences.service';
import type { UpdatesService } from './updates/updates.service';

interface LiveUpdatesOptions {
  backend: Backend;
  lifecycle: AppLifecycle;
  connectivity: ConnectivityService;
  preferences: PreferencesService;
  notices: NoticesService;
  updates: UpdatesService;
}

/** Follows the selected communities on the server while the app is in the foreground and online. */
export function startLiveUpdates(options: LiveUpdatesOptions): Unsubscribe {
  const { backend, lifecycle, connectivity, preferences, notices, updates } = options;
  let followedIds: string[] = [];
  let closeSocket: Unsubscribe | undefined;

  function refreshNotices(): void {
    void notices.refreshNotices('automatic');
  }

  function followCommunities(): void {
    const isActive =
      lifecycle.isForeground() && connectivity.store.getState().connection !== 'none';
    const communityIds = isActive ? preferences.store.getState().communities : [];
    if (communityIds.join() === followedIds.join()) return;
    followedIds = communityIds;

    closeSocket?.();
    closeSocket = backend.subscribeToUpdates(communityIds, {
      onOpen: refreshNotices,
      onMessage: (message) =>
        message.type === 'notices' ? refreshNotices() : updates.handleLiveMessage(message),
    });
    // A content filter may block the socket, so this refresh does not wait for it to open.
    if (isActive) refreshNotices();
  }

  followCommunities();
  const subscriptions = [
    lifecycle.addListener(followCommunities),
    connectivity.store.subscribe(followCommunities),
    preferences.store.subscribe(followCommunities),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
  };
}
