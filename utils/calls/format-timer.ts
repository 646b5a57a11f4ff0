function padUnit(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "02:47", or "1:02:47" from an hour on. A negative `elapsedMs` counts as zero. */
export function formatTimer(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padUnit(Math.floor(totalSeconds / 60) % 60)}:${padUnit(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
