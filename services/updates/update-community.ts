import type { Community } from '@/types/directory.types';
import type { UpdateFailure } from '@/types/updates.types';
import { isCurrent } from '@/utils/community/community-status';
import { reportError } from '@/utils/report-error';

import { deleteDownload, downloadFile, getDownloadUri, type DownloadJob } from './download-file';
import { refreshCatalog } from './refresh-catalog';
import type { UpdateContext } from './update-context';
import { classifyUpdateError, UpdateError } from './update-error';

async function fetchCommunity(context: UpdateContext, communityId: string): Promise<Community> {
  const community = (await refreshCatalog(context)).find(({ id }) => id === communityId);
  if (!community) throw new UpdateError('unpublished', `the catalog omits ${communityId}`);
  return community;
}

/** Resolves the catalog entry whose checksum the downloaded file has. */
async function downloadVerifiedFile(context: UpdateContext, job: DownloadJob): Promise<Community> {
  const { communities } = context.directory.store.getState();
  const expected =
    communities.find(({ id }) => id === job.communityId) ??
    (await fetchCommunity(context, job.communityId));
  let sha256 = await downloadFile(context, expected, job);
  if (sha256 === expected.sha256) return expected;

  // A version may have been published since the catalog was read.
  const latest = await fetchCommunity(context, job.communityId);
  if (latest.sha256 !== expected.sha256 && latest.sha256 !== sha256) {
    sha256 = await downloadFile(context, latest, job);
  }
  if (sha256 === latest.sha256) return latest;

  // On Android, a connection that drops before the first read ends the body without an error.
  const sizeBytes = (await context.files.getFileSize(getDownloadUri(context))) ?? 0;
  throw new UpdateError(
    sizeBytes < latest.sizeBytes ? 'connectionDropped' : 'checksumMismatch',
    `expected SHA-256 ${latest.sha256}, received ${sha256}`,
  );
}

async function installLatestVersion(context: UpdateContext, job: DownloadJob): Promise<void> {
  const { directory } = context;
  await directory.updateSubscription(job.communityId, {
    status: 'downloading',
    failureReason: null,
    lastCheckedAt: new Date().toISOString(),
  });
  try {
    const community = await downloadVerifiedFile(context, job);
    job.onProgress({ phase: 'installing', fraction: 0 });
    await directory.installCommunity(community, getDownloadUri(context), {
      signal: job.signal,
      onProgress: (fraction) => job.onProgress({ phase: 'installing', fraction }),
    });
  } finally {
    await deleteDownload(context);
  }
}

export function setDownloadFailure(
  { store }: UpdateContext,
  communityId: string,
  failure: UpdateFailure | undefined,
): void {
  store.setState(({ downloadFailures }) => ({
    downloadFailures: { ...downloadFailures, [communityId]: failure },
  }));
}

/** Never rejects: on a full disk, for example, the failure is shown although it is not saved. */
export async function recordFailure(
  context: UpdateContext,
  communityId: string,
  failure: UpdateFailure,
): Promise<void> {
  setDownloadFailure(context, communityId, failure);
  await context.directory
    .updateSubscription(communityId, { status: 'failed', failureReason: failure })
    .catch((saveError: unknown) => reportError('save update failure', saveError));
}

/** Also forgets the failure of any earlier attempt. Never rejects. */
export async function recordCancellation(
  context: UpdateContext,
  communityId: string,
): Promise<void> {
  const { directory } = context;
  setDownloadFailure(context, communityId, undefined);
  const subscription = directory.store.getState().subscriptions[communityId];
  if (subscription?.status !== 'downloading' && subscription?.status !== 'failed') return;
  const status = subscription.installedSha256 ? 'installed' : 'none';
  await directory
    .updateSubscription(communityId, { status, failureReason: null })
    .catch((error: unknown) => reportError('save update cancellation', error));
}

/** Makes the community's listings current. Never rejects: a failure becomes its status. */
export async function updateCommunity(context: UpdateContext, job: DownloadJob): Promise<void> {
  const { directory, connectivity } = context;
  const { communityId, signal } = job;
  setDownloadFailure(context, communityId, undefined);
  try {
    await directory.loadDirectory();
    // Repeats if a check finds another version while this one is being installed.
    while (!signal.aborted && !isCurrent(communityId, directory.store.getState())) {
      await installLatestVersion(context, job);
    }
  } catch (error) {
    if (signal.aborted) return recordCancellation(context, communityId);
    reportError('update community', error);
    await recordFailure(context, communityId, await classifyUpdateError(error, connectivity));
  }
}
