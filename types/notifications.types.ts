import type { Unsubscribe } from './device.types';

export interface LocalNotification {
  /** The notice that a tap opens; null for a summary, which opens the list. */
  noticeId: string | null;
  title: string;
  body: string;
  /** Android shows `name` in the app's notification settings. */
  channel: { id: string; name: string };
}

export interface Notifications {
  /** Replaces a notification with the same `noticeId`. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(noticeId: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  addTapListener(listener: (noticeId: string | null) => void): Unsubscribe;
}
