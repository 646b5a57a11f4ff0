// Neither expo-sqlite nor expo-file-system exposes an error code, so these read the message.

const DISK_FULL_MESSAGE = /database or disk is full|ENOSPC|No space left on device/;
const CORRUPT_DATABASE_MESSAGE = new RegExp(
  [
    'database disk image is malformed',
    'file is not a database',
    'malformed database schema',
    'unsupported file format',
    'no such table',
    'vtable constructor failed',
    'invalid fts5 file format',
    'fts5: corrupt',
    'fts5: missing row',
  ].join('|'),
);

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error));
}

export function isCorruptDatabaseError(error: unknown): boolean {
  return CORRUPT_DATABASE_MESSAGE.test(String(error));
}

export function isUniqueConstraintError(error: unknown): boolean {
  return String(error).includes('UNIQUE constraint failed');
}
