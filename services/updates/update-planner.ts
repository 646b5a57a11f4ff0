import type { CommunitySelection, UpdateFailure } from '@/types/updates.types';
import { isCurrent } from '@/utils/community/community-status';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import type { DownloadQueue } from './download-queue';
import { refreshCatalog } from './refresh-catalog';
import { recordFailure, setDownloadFailure } from './update-community';
import type { UpdateContext } from './update-context';
import { classifyUpdateError } from './update-error';
import { canResume, isCheckDue, readTrackedIds } from './update-schedule';
import { isOnForbiddenMobileData } from './wifi-policy';

interface SelectionChange extends Partial<CommunitySelection> {
  /** Downloaded even if an earlier attempt failed or was cancelled. */
  requestedIds?: readonly string[];
  /** Deleted unless the new selection needs them. No other listings are ever deleted. */
  removedIds?: readonly string[];
}

/** Decides what enters and leaves the download queue. It runs no downloads. */
export interface UpdatePlanner {
  /** Reads the catalog and queues everything that is outdated. */
  planRequestedUpdate(): Promise<void>;
  /** The same, without the downloads that the user cancelled. */
  planAnnouncedUpdate(): Promise<void>;
  /** As `planAnnouncedUpdate` if a check is due; otherwise queues unfinished downloads. */
  planScheduledUpdate(): Promise<void>;
  planDownloads(communityIds: readonly string[]): void;
  cancelDownloads(communityIds: readonly string[]): Promise<void>;
  /** `getChange` receives the selection that earlier changes left. */
  changeSelection(getChange: (selection: CommunitySelection) => SelectionChange): Promise<void>;
}

export function createUpdatePlanner(context: UpdateContext, queue: DownloadQueue): UpdatePlanner {
  const { directory, preferences, connectivity, store } = context;
  const cancelledIds = new Set<string>();
  // Keeps a check from queueing a community that is being removed.
  const runExclusively = createSerialQueue();

  function listOutdatedIds(): string[] {
    return readTrackedIds(context).filter(
      (id) => !cancelledIds.has(id) && !isCurrent(id, directory.store.getState()),
    );
  }

  async function recordCheck(): Promise<void> {
    const lastCheckedAt = new Date().toISOString();
    for (const communityId of readTrackedIds(context)) {
      await directory.updateSubscription(communityId, { lastCheckedAt });
    }
    queue.addDownloads(listOutdatedIds());
  }

  async function recordFailedCheck(failure: UpdateFailure): Promise<void> {
    store.setState({ checkFailure: failure });
    const queuedIds = store.getState().downloads.map(({ communityId }) => communityId);
    for (const communityId of listOutdatedIds()) {
      if (!queuedIds.includes(communityId)) await recordFailure(context, communityId, failure);
    }
  }

  async function checkCatalog(): Promise<void> {
    await Promise.all([directory.loadDirectory(), connectivity.refreshState()]);
    const isCheckSkipped = isOnForbiddenMobileData(context);
    store.setState({ isCheckSkipped, checkFailure: null });
    if (isCheckSkipped) return runExclusively(async () => queue.addDownloads(listOutdatedIds()));

    store.setState((state) => ({ runningCheckCount: state.runningCheckCount + 1 }));
    try {
      await refreshCatalog(context);
      await runExclusively(recordCheck);
    } catch (error) {
      reportError('check for updates', error);
      const failure = await classifyUpdateError(error, connectivity);
      await runExclusively(() => recordFailedCheck(failure));
    } finally {
      store.setState((state) => ({ runningCheckCount: state.runningCheckCount - 1 }));
    }
  }

  function planDownloads(communityIds: readonly string[]): void {
    communityIds.forEach((id) => cancelledIds.delete(id));
    queue.addDownloads(communityIds.filter((id) => !isCurrent(id, directory.store.getState())));
  }

  async function applyChange(change: SelectionChange): Promise<void> {
    const { requestedIds = [], removedIds = [], ...changes } = change;
    const previousIds = readTrackedIds(context);
    const { communities, searchAllCommunities } = { ...preferences.store.getState(), ...changes };
    const deletedIds = removedIds.filter(
      (id) => !searchAllCommunities && !communities.includes(id),
    );
    // Deleting comes first, because a full disk cannot save the preferences.
    await queue.removeDownloads(deletedIds);
    for (const communityId of deletedIds) {
      await directory.removeCommunity(communityId);
      setDownloadFailure(context, communityId, undefined);
    }
    await preferences.updatePreferences(changes);
    planDownloads(
      readTrackedIds(context).filter(
        (id) => requestedIds.includes(id) || !previousIds.includes(id),
      ),
    );
  }

  return {
    planDownloads,
    planAnnouncedUpdate: checkCatalog,
    planRequestedUpdate() {
      cancelledIds.clear();
      return checkCatalog();
    },
    async planScheduledUpdate() {
      await directory.loadDirectory();
      if (isCheckDue(context)) return checkCatalog();
      await runExclusively(async () =>
        queue.addDownloads(listOutdatedIds().filter((id) => canResume(context, id))),
      );
    },
    cancelDownloads(communityIds) {
      communityIds.forEach((id) => cancelledIds.add(id));
      return queue.removeDownloads(communityIds);
    },
    async changeSelection(getChange) {
      await directory.loadDirectory();
      await runExclusively(() => applyChange(getChange(preferences.store.getState())));
    },
  };
}
