import type { CachedNotice, Notice, NotificationStatus } from '@/types/notice.types';
import type { SqliteConnection } from '@/types/sqlite.types';

interface NoticeRow {
  noticeJson: string;
  isRead: number;
  notificationStatus: NotificationStatus;
}

interface NoticeFetch {
  communityIds: string[];
  notices: Notice[];
  fetchedAt: string;
}

/** Returns the notices in the server's order. */
export async function selectNotices(connection: SqliteConnection): Promise<CachedNotice[]> {
  const rows = await connection.selectRows<NoticeRow>(
    `SELECT notice_json AS noticeJson, read_at IS NOT NULL AS isRead,
       coalesce(status, 'pending') AS notificationStatus
     FROM notice
     LEFT JOIN notice_read ON notice_read.notice_id = id
     LEFT JOIN notice_notification ON notice_notification.notice_id = id
     ORDER BY notice.rowid`,
  );
  return rows.map(({ noticeJson, isRead, notificationStatus }) => ({
    ...(JSON.parse(noticeJson) as Notice),
    isRead: isRead === 1,
    notificationStatus,
  }));
}

export async function selectNoticeIds(connection: SqliteConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>('SELECT id FROM notice');
  return rows.map(({ id }) => id);
}

export async function selectLastFetchTime(connection: SqliteConnection): Promise<string | null> {
  const [row] = await connection.selectRows<{ fetchedAt: string }>(
    'SELECT fetched_at AS fetchedAt FROM notice_fetch LIMIT 1',
  );
  return row?.fetchedAt ?? null;
}

/** Replaces the whole cache. The notices of a community's first fetch need no notification. */
export async function replaceNotices(
  connection: SqliteConnection,
  { communityIds, notices, fetchedAt }: NoticeFetch,
): Promise<void> {
  await connection.runStatement('DELETE FROM notice');
  await connection.runStatement(
    `INSERT INTO notice SELECT value->>'id', value->>'communityId', value FROM json_each(?)`,
    [JSON.stringify(notices)],
  );
  await connection.runStatement(
    `INSERT OR IGNORE INTO notice_notification
     SELECT id, 'done' FROM notice WHERE community_id NOT IN (SELECT community_id FROM notice_fetch)`,
  );
  await connection.runStatement('DELETE FROM notice_fetch');
  await connection.runStatement(
    'INSERT INTO notice_fetch SELECT DISTINCT value, ? FROM json_each(?)',
    [fetchedAt, JSON.stringify(communityIds)],
  );
}

export function insertReadMark(
  connection: SqliteConnection,
  noticeId: string,
  readAt: string,
): Promise<void> {
  return connection.runStatement('INSERT OR IGNORE INTO notice_read VALUES (?, ?)', [
    noticeId,
    readAt,
  ]);
}

export function saveNotificationStatus(
  connection: SqliteConnection,
  noticeIds: string[],
  status: 'held' | 'done',
): Promise<void> {
  return connection.runStatement(
    'INSERT OR REPLACE INTO notice_notification SELECT value, ? FROM json_each(?)',
    [status, JSON.stringify(noticeIds)],
  );
}
