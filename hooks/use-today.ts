import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/types/device.types';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getTodayMs(): number {
  return startOfDay(Date.now()).getTime();
}

/** The start of the current day in milliseconds. Renders again after midnight. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToClock, getTodayMs);
}
