import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification, Notifications } from '@/types/notifications.types';

interface FakeNotificationsState {
  shownNotifications: LocalNotification[];
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<FakeNotificationsState>;
  tapNotification(noticeId: string | null): void;
}

export function createFakeNotifications(): FakeNotifications {
  const store = createStore<FakeNotificationsState>(() => ({ shownNotifications: [] }));
  const tapListeners = new Set<(noticeId: string | null) => void>();

  function listOthers(noticeId: string | null): LocalNotification[] {
    return store.getState().shownNotifications.filter((shown) => shown.noticeId !== noticeId);
  }

  return {
    store,
    async showNotification(notification) {
      store.setState({ shownNotifications: [...listOthers(notification.noticeId), notification] });
    },
    async dismissNotification(noticeId) {
      store.setState({ shownNotifications: listOthers(noticeId) });
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification(noticeId) {
      store.setState({ shownNotifications: listOthers(noticeId) });
      tapListeners.forEach((listener) => listener(noticeId));
    },
  };
}
