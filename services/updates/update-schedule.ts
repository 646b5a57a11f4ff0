import { millisecondsInDay } from 'date-fns/constants';

import type { Unsubscribe } from '@/types/device.types';
import { getCommunityStatus, listTrackedIds } from '@/utils/community/community-status';
import { isTransientFailure } from '@/utils/community/update-failures';

import type { UpdateContext } from './update-context';
import { isWifiMissing } from './wifi-policy';

export function readTrackedIds({ preferences, directory }: UpdateContext): string[] {
  return listTrackedIds(preferences.store.getState(), directory.store.getState());
}

/** A time in the future means that the clock was changed, and counts as old. */
function isWithinLastDay(time: string | null | undefined): boolean {
  if (!time) return false;
  const elapsedMs = Date.now() - Date.parse(time);
  return elapsedMs >= 0 && elapsedMs < millisecondsInDay;
}

export function isCheckDue(context: UpdateContext): boolean {
  const { communities, subscriptions } = context.directory.store.getState();
  const { searchAllCommunities } = context.preferences.store.getState();
  const { isCheckSkipped, checkFailure } = context.store.getState();
  return (
    isCheckSkipped ||
    checkFailure !== null ||
    (searchAllCommunities && communities.length === 0) ||
    readTrackedIds(context).some((id) => !isWithinLastDay(subscriptions[id]?.lastCheckedAt))
  );
}

/** False if the last attempt failed in a way that only the user or the daily check retries. */
export function canResume({ directory, store }: UpdateContext, communityId: string): boolean {
  const status = getCommunityStatus(communityId, directory.store.getState(), store.getState());
  return status.phase !== 'failed' || isTransientFailure(status.failure);
}

function hasFailedOffline({ store }: UpdateContext): boolean {
  const { checkFailure, downloadFailures } = store.getState();
  return [checkFailure, ...Object.values(downloadFailures)].includes('offline');
}

/**
 * Calls `listener` on a return to the foreground, after a database reset, and when a connection
 * returns that an update lacked.
 */
export function subscribeToTriggers(context: UpdateContext, listener: () => void): Unsubscribe[] {
  const { lifecycle, connectivity, preferences, directory } = context;
  let wasWifiMissing = isWifiMissing(context);

  function checkWifi(): void {
    const hasWifiReturned = wasWifiMissing && !isWifiMissing(context);
    wasWifiMissing = isWifiMissing(context);
    if (hasWifiReturned) listener();
  }

  return [
    connectivity.store.subscribe(checkWifi),
    preferences.store.subscribe(checkWifi),
    connectivity.store.subscribe(({ connection }, previousState) => {
      const isBackOnline = previousState.connection === 'none' && connection !== 'none';
      if (isBackOnline && hasFailedOffline(context)) listener();
    }),
    lifecycle.addListener((isForeground) => {
      if (isForeground) listener();
    }),
    directory.store.subscribe((state, previousState) => {
      if (state.wasReset && !previousState.wasReset) listener();
    }),
  ];
}
