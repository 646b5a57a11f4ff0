import type { components } from './api.generated';

export type Notice = components['schemas']['Notice'];

/** `held` waits for the end of Shabbos or Yom Tov; `done` was notified or needs no notification. */
export type NotificationStatus = 'pending' | 'held' | 'done';

export interface CachedNotice extends Notice {
  isRead: boolean;
  notificationStatus: NotificationStatus;
}

/** Whether the user asked for a refresh, or the app started it. */
export type RefreshTrigger = 'user' | 'automatic';
