import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionsService } from '@/services/permissions.service';
import type { RegionsService } from '@/services/regions.service';
import type { AppLifecycle, Unsubscribe } from '@/types/device.types';
import type { BlockedNumber, TelecomModule } from '@/types/telecom.types';
import { isSameNumber } from '@/utils/calls/same-number';
import { toE164, toPartyNumber } from '@/utils/phone/match-number';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

export interface BlockedNumbersState {
  /** `unavailable` without the dialer role, and for a secondary user of the phone. */
  status: 'loading' | 'ready' | 'unavailable' | 'failed';
  /** Newest first. */
  entries: BlockedNumber[];
}

/** Edits the system's list, which other apps share. The system itself rejects the calls. */
export interface BlockedNumbersService {
  store: StoreApi<BlockedNumbersState>;
  isBlocked(number: string): boolean;
  blockNumbers(numbers: readonly string[]): Promise<void>;
  unblockNumbers(numbers: readonly string[]): Promise<void>;
  /** Never rejects: a failure sets the status. */
  reloadEntries(): Promise<void>;
  start(): Unsubscribe;
}

interface BlockedNumbersServiceOptions {
  telecom: TelecomModule;
  lifecycle: AppLifecycle;
  permissions: Pick<PermissionsService, 'store'>;
  regions: Pick<RegionsService, 'store'>;
}

export function createBlockedNumbersService({
  telecom,
  lifecycle,
  permissions,
  regions,
}: BlockedNumbersServiceOptions): BlockedNumbersService {
  const store = createStore<BlockedNumbersState>(() => ({ status: 'loading', entries: [] }));
  const enqueueTask = createSerialQueue();

  async function readEntries(): Promise<void> {
    try {
      const canBlock = await telecom.canBlockNumbers();
      const entries = canBlock ? await telecom.listBlockedNumbers() : [];
      store.setState({ status: canBlock ? 'ready' : 'unavailable', entries });
    } catch (error) {
      reportError('read blocked numbers', error);
      store.setState({ status: 'failed' });
    }
  }

  function reloadEntries(): Promise<void> {
    return enqueueTask(readEntries);
  }

  /** Reads the list also after a failure, because some of the edits may have succeeded. */
  function editEntries(edit: () => Promise<void>): Promise<void> {
    return enqueueTask(() => edit().finally(readEntries));
  }

  function findEntries(number: string): BlockedNumber[] {
    const { entries } = store.getState();
    return entries.filter((entry) => isSameNumber(number, entry.number, regions.store.getState()));
  }

  function blockNumbers(numbers: readonly string[]): Promise<void> {
    const { deviceRegions } = regions.store.getState();
    return editEntries(async () => {
      for (const number of numbers) {
        await telecom.blockNumber(toE164(number, deviceRegions) ?? toPartyNumber(number) ?? number);
      }
    });
  }

  function unblockNumbers(numbers: readonly string[]): Promise<void> {
    return editEntries(async () => {
      for (const entry of numbers.flatMap(findEntries)) await telecom.unblockNumber(entry.number);
    });
  }

  function start(): Unsubscribe {
    void reloadEntries();
    const unsubscribeLifecycle = lifecycle.addListener((isForeground) => {
      if (isForeground) void reloadEntries();
    });
    const unsubscribePermissions = permissions.store.subscribe((state, previousState) => {
      if (state.role !== previousState.role) void reloadEntries();
    });
    return () => {
      unsubscribeLifecycle();
      unsubscribePermissions();
    };
  }

  return {
    store,
    isBlocked: (number) => findEntries(number).length > 0,
    blockNumbers,
    unblockNumbers,
    reloadEntries,
    start,
  };
}
