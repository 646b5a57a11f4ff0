import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/types/device.types';
import { formatTimer } from '@/utils/calls/format-timer';

/** Shorter than a second, so that timer drift never skips one. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Reads the clock instead of counting, because timers stop while the app is in the background. */
export function useTimerText(startedAtMs: number, endedAtMs?: number): string {
  return useSyncExternalStore(subscribeToTicks, () =>
    formatTimer((endedAtMs ?? Date.now()) - startedAtMs),
  );
}
