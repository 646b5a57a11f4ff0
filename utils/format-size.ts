import type { TFunction } from 'i18next';

const UNIT_BYTES = { kilobytes: 1e3, megabytes: 1e6, gigabytes: 1e9 };

type Unit = keyof typeof UNIT_BYTES;

function selectUnit(sizeBytes: number): Unit {
  if (sizeBytes >= UNIT_BYTES.gigabytes) return 'gigabytes';
  return sizeBytes >= UNIT_BYTES.megabytes ? 'megabytes' : 'kilobytes';
}

function formatValue(sizeBytes: number, unit: Unit): string {
  const value = sizeBytes / UNIT_BYTES[unit];
  if (unit === 'kilobytes') return String(Math.min(Math.ceil(value), 999));
  return value.toFixed(value < 10 ? 1 : 0);
}

/** Returns "48 KB", "3.1 MB" or "58 MB", in decimal units as Android's Settings does. */
export function formatSize(sizeBytes: number, t: TFunction): string {
  const unit = selectUnit(sizeBytes);
  return t(`communities.size.${unit}`, { value: formatValue(sizeBytes, unit) });
}

/** Returns "3.1 of 5.2 MB". */
export function formatSizeProgress(
  receivedBytes: number,
  totalBytes: number,
  t: TFunction,
): string {
  return t('communities.size.progress', {
    received: formatValue(receivedBytes, selectUnit(totalBytes)),
    total: formatSize(totalBytes, t),
  });
}
