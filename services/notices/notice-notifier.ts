import { saveNotificationStatus, selectNotices } from '@/database/user/notice.queries';
import type { UserDatabase } from '@/database/user/user-database';
import { i18n } from '@/locales/i18n';
import type { DirectoryService } from '@/services/directory/directory.service';
import type { PreferencesService } from '@/services/preferences.service';
import type { Notice, RefreshTrigger } from '@/types/notice.types';
import type { LocalNotification, Notifications } from '@/types/notifications.types';
import type { RuntimePermissions } from '@/types/permissions.types';
import { isShabbosOrYomTov } from '@/utils/date/shabbos';
import { filterVisibleNotices } from '@/utils/notices/visible-notices';

export interface NoticeNotifierOptions {
  userDatabase: UserDatabase;
  notifications: Notifications;
  runtimePermissions: RuntimePermissions;
  preferences: PreferencesService;
  directory: DirectoryService;
}

/** Returns the notification of one notice, or a summary of several. */
function createNotification(notices: Notice[]): LocalNotification {
  const channel = { id: 'notices', name: i18n.t('notices.channelName') };
  const [firstNotice] = notices;
  if (firstNotice && notices.length === 1) {
    return { noticeId: firstNotice.id, title: firstNotice.title, body: firstNotice.body, channel };
  }
  return {
    noticeId: null,
    title: i18n.t('notices.summaryTitle', { count: notices.length }),
    body: notices.map((notice) => notice.title).join('\n'),
    channel,
  };
}

async function shouldHoldNotifications({
  preferences,
  directory,
}: NoticeNotifierOptions): Promise<boolean> {
  const {
    holdNoticesOnShabbos,
    communities: [firstCommunityId],
  } = preferences.store.getState();
  if (!holdNoticesOnShabbos) return false;
  await directory.loadDirectory();
  const community = directory.store
    .getState()
    .communities.find(({ id }) => id === firstCommunityId);
  return isShabbosOrYomTov(Date.now(), community ?? {});
}

/** Notifies once of each cached notice that is new, unread and of an enabled kind. */
export async function notifyNewNotices(
  options: NoticeNotifierOptions,
  trigger: RefreshTrigger,
): Promise<void> {
  const { userDatabase, notifications, runtimePermissions } = options;
  const preferences = options.preferences.store.getState();

  async function saveStatus(notices: Notice[], status: 'held' | 'done'): Promise<void> {
    const noticeIds = notices.map((notice) => notice.id);
    await userDatabase.runWrite((connection) =>
      saveNotificationStatus(connection, noticeIds, status),
    );
  }

  const cachedNotices = await userDatabase.runRead(selectNotices);
  const newNotices = cachedNotices.filter((notice) => notice.notificationStatus !== 'done');
  if (newNotices.length === 0) return;

  const isAllowed = (await runtimePermissions.getStatus('notifications')) === 'allowed';
  const dueNotices = filterVisibleNotices(newNotices, preferences, Date.now()).filter(
    (notice) =>
      isAllowed && !notice.isRead && (notice.kind !== 'event' || preferences.notifyEvents),
  );
  const skippedNotices = newNotices.filter((notice) => !dueNotices.includes(notice));
  await saveStatus(skippedNotices, 'done');

  if (trigger === 'automatic' && (await shouldHoldNotifications(options))) {
    await saveStatus(dueNotices, 'held');
    return;
  }

  const isSummary = dueNotices.some((notice) => notice.notificationStatus === 'held');
  for (const group of isSummary ? [dueNotices] : dueNotices.map((notice) => [notice])) {
    await notifications.showNotification(createNotification(group));
    await saveStatus(group, 'done');
  }
}
