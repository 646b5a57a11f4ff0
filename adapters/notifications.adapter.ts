import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';

import type { Notifications } from '@/types/notifications.types';

/** No notice id contains an underscore. */
const SUMMARY_IDENTIFIER = 'notice_summary';

export function createNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async showNotification({ noticeId, title, body, channel }) {
      await setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: AndroidImportance.DEFAULT,
      });
      await scheduleNotificationAsync({
        identifier: noticeId ?? SUMMARY_IDENTIFIER,
        content: { title, body },
        trigger: { channelId: channel.id },
      });
    },
    dismissNotification: dismissNotificationAsync,
    addTapListener(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        const { identifier } = notification.request;
        listener(identifier === SUMMARY_IDENTIFIER ? null : identifier);
      }
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
