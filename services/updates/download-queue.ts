import type { Download, DownloadProgress } from '@/types/updates.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { deleteDownload } from './download-file';
import { recordCancellation, updateCommunity } from './update-community';
import type { UpdateContext } from './update-context';
import { classifyUpdateError } from './update-error';
import { isOnForbiddenMobileData, isWifiMissing } from './wifi-policy';

/** Smaller advances are not published, which bounds the number of renders for a large file. */
const PROGRESS_STEP = 0.01;

export interface DownloadQueue {
  /** A community that is already in the queue keeps its position. */
  addDownloads(communityIds: readonly string[]): void;
  allowMobileData(communityId: string): void;
  /** Resolves once none of these downloads touches the database any more. */
  removeDownloads(communityIds: readonly string[]): Promise<void>;
  /** Marks downloads as waiting or queued, and stops one that would continue on mobile data. */
  applyWifiPolicy(): void;
  /** Runs the queued downloads one at a time, then refreshes the snapshot once. Never rejects. */
  runDownloads(): Promise<void>;
}

interface RunningDownload {
  communityId: string;
  controller: AbortController;
  completion: Promise<void>;
}

async function refreshSnapshot(context: UpdateContext): Promise<void> {
  const { callerIdSnapshot, connectivity, store } = context;
  try {
    await callerIdSnapshot.refreshSnapshot();
    store.setState({ snapshotFailure: null });
  } catch (error) {
    reportError('refresh caller ID snapshot', error);
    store.setState({ snapshotFailure: await classifyUpdateError(error, connectivity) });
  }
  store.setState(({ batchCount }) => ({ batchCount: batchCount + 1 }));
}

export function createDownloadQueue(context: UpdateContext): DownloadQueue {
  const { store, connectivity } = context;
  const enqueueBatch = createSerialQueue();
  let running: RunningDownload | null = null;

  function findDownload(communityId: string): Download | undefined {
    return store.getState().downloads.find((download) => download.communityId === communityId);
  }

  function updateDownload(communityId: string, changes: Partial<Download>): void {
    store.setState(({ downloads }) => ({
      downloads: downloads.map((download) =>
        download.communityId === communityId ? { ...download, ...changes } : download,
      ),
    }));
  }

  function applyWifiPolicy(): void {
    for (const { communityId, allowsMobileData, state } of store.getState().downloads) {
      if (state.phase === 'installing') continue;
      if (state.phase === 'downloading') {
        if (allowsMobileData || !isOnForbiddenMobileData(context)) continue;
        running?.controller.abort();
      }
      const phase = isWifiMissing(context) && !allowsMobileData ? 'waitingForWifi' : 'queued';
      if (phase !== state.phase) updateDownload(communityId, { state: { phase } });
    }
  }

  function addDownloads(communityIds: readonly string[]): void {
    const state = { phase: isWifiMissing(context) ? 'waitingForWifi' : 'queued' } as const;
    const newDownloads = communityIds
      .filter((communityId) => !findDownload(communityId))
      .map((communityId) => ({ communityId, allowsMobileData: false, state }));
    store.setState(({ downloads }) => ({ downloads: [...downloads, ...newDownloads] }));
  }

  function allowMobileData(communityId: string): void {
    updateDownload(communityId, { allowsMobileData: true });
    applyWifiPolicy();
  }

  function deleteEntries(communityIds: readonly string[]): void {
    store.setState(({ downloads }) => ({
      downloads: downloads.filter(({ communityId }) => !communityIds.includes(communityId)),
    }));
  }

  function stopDownload(communityId: string): Promise<void> {
    if (running?.communityId !== communityId) return recordCancellation(context, communityId);
    running.controller.abort();
    return running.completion;
  }

  async function removeDownloads(communityIds: readonly string[]): Promise<void> {
    deleteEntries(communityIds);
    await Promise.all(communityIds.map(stopDownload));
  }

  async function runDownload(communityId: string): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    let published: DownloadProgress = { phase: 'downloading', fraction: 0 };

    function onProgress(progress: DownloadProgress): void {
      const isSmallStep = Math.abs(progress.fraction - published.fraction) < PROGRESS_STEP;
      if (signal.aborted || (isSmallStep && progress.phase === published.phase)) return;
      published = progress;
      updateDownload(communityId, { state: progress });
    }

    updateDownload(communityId, { state: published });
    const completion = updateCommunity(context, { communityId, signal, onProgress });
    running = { communityId, controller, completion };
    await completion;
    running = null;
    // After an abort the entry is already gone, or stands for a later attempt.
    if (!signal.aborted) deleteEntries([communityId]);
  }

  async function runBatch(): Promise<void> {
    // A killed process can have left a file behind.
    await deleteDownload(context);
    for (;;) {
      // The background task receives no network events.
      await connectivity.refreshState();
      applyWifiPolicy();
      const next = store.getState().downloads.find(({ state }) => state.phase === 'queued');
      if (!next) return refreshSnapshot(context);
      await runDownload(next.communityId);
    }
  }

  return {
    addDownloads,
    allowMobileData,
    removeDownloads,
    applyWifiPolicy,
    runDownloads: () => enqueueBatch(runBatch),
  };
}
