import { MAX_LISTING_BYTES, MAX_LISTINGS_PER_COMMUNITY } from '@/config/directory-limits';
import { NETWORK_TIMEOUT_MS } from '@/config/network';
import type { Backend, DownloadOptions } from '@/types/backend.types';
import type { Community } from '@/types/directory.types';
import type { DownloadProgress } from '@/types/updates.types';
import { BackendError } from '@/utils/backend-error';
import { reportError } from '@/utils/report-error';

import type { UpdateContext } from './update-context';
import { UpdateError } from './update-error';

export interface DownloadJob {
  communityId: string;
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

/** Downloads run one at a time, so one name suffices and a killed process leaves only one file. */
export function getDownloadUri({ files }: UpdateContext): string {
  return files.getFileUri('cache', 'directory-download.ndjson');
}

/** Never rejects, so that it cannot replace the result of the update that it cleans up after. */
export function deleteDownload(context: UpdateContext): Promise<void> {
  return context.files
    .deleteFile(getDownloadUri(context))
    .catch((error: unknown) => reportError('delete downloaded file', error));
}

function checkLimits({ listingCount, sizeBytes }: Community): void {
  const lineCount = listingCount + 1;
  if (listingCount > MAX_LISTINGS_PER_COMMUNITY || sizeBytes > lineCount * MAX_LISTING_BYTES) {
    const message = `listingCount ${listingCount} or sizeBytes ${sizeBytes} exceeds its limit`;
    throw new UpdateError('tooLarge', message);
  }
}

/** The timeout restarts with each chunk, so a slow download that progresses finishes. */
async function downloadWithIdleTimeout(
  backend: Backend,
  communityId: string,
  { signal, onChunk }: DownloadOptions,
): Promise<void> {
  const timeout = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => timeout.abort(), NETWORK_TIMEOUT_MS);
  let timer = startTimer();
  try {
    await backend.downloadDirectory(communityId, {
      signal: AbortSignal.any([signal, timeout.signal]),
      async onChunk(chunk) {
        clearTimeout(timer);
        await onChunk(chunk);
        timer = startTimer();
      },
    });
  } catch (cause) {
    if (!timeout.signal.aborted) throw cause;
    throw new BackendError('timeout', `received no data for ${NETWORK_TIMEOUT_MS} ms`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Writes the community's current file to `getDownloadUri` and resolves its SHA-256. Stops after
 * the first chunk beyond `community.sizeBytes`, so that an endless response cannot fill the disk.
 */
export async function downloadFile(
  context: UpdateContext,
  community: Community,
  { signal, onProgress }: DownloadJob,
): Promise<string> {
  const { backend, files } = context;
  const fileUri = getDownloadUri(context);
  const overflowError = new RangeError(`the file exceeds sizeBytes ${community.sizeBytes}`);
  let sizeBytes = 0;

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    await files.appendToFile(fileUri, chunk);
    sizeBytes += chunk.length;
    if (sizeBytes > community.sizeBytes) throw overflowError;
    onProgress({ phase: 'downloading', fraction: sizeBytes / community.sizeBytes });
  }

  checkLimits(community);
  await files.deleteFile(fileUri);
  try {
    await downloadWithIdleTimeout(backend, community.id, { signal, onChunk: writeChunk });
  } catch (error) {
    if (error !== overflowError) throw error;
  }
  if (sizeBytes === 0) throw new BackendError('connectionDropped', 'the response body is empty');
  return files.computeSha256(fileUri);
}
