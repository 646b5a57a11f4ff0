import { insertCommunity } from '@/database/directory/community.queries';
import {
  createStagingTable,
  deleteListings,
  insertStagedListings,
  stageListings,
} from '@/database/directory/install.queries';
import { createListingIndexer, type ListingIndexer } from '@/database/directory/listing-indexer';
import { saveSubscription } from '@/database/directory/subscription.queries';
import { deleteUnusedWords, insertVocabulary } from '@/database/directory/vocabulary.queries';
import type { Community, Subscription } from '@/types/directory.types';
import type { Files } from '@/types/files.types';
import type { SqliteConnection } from '@/types/sqlite.types';
import { isUniqueConstraintError } from '@/utils/storage-errors';

import { DirectoryError } from './directory-error';
import { openDirectoryFile, type DirectoryFile } from './directory-file';

export interface InstallOptions {
  signal?: AbortSignal;
  /** Receives the share of the listings read so far, from 0 to 1. */
  onProgress?(fraction: number): void;
}

interface ImportRequest extends InstallOptions {
  files: Files;
  fileUri: string;
  community: Community;
  lastCheckedAt: string | null;
}

function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new DirectoryError('cancelled', 'the install was cancelled');
}

async function stageFile(
  connection: SqliteConnection,
  file: DirectoryFile,
  indexer: ListingIndexer,
  { signal, onProgress }: InstallOptions,
): Promise<void> {
  await createStagingTable(connection);
  let stagedCount = 0;
  for (;;) {
    throwIfCancelled(signal);
    const listings = await file.readListings();
    if (listings.length === 0) return;
    try {
      await stageListings(connection, listings.map(indexer.indexListing));
    } catch (cause) {
      if (!isUniqueConstraintError(cause)) throw cause;
      throw new DirectoryError('malformedFile', 'two listings have the same id', { cause });
    }
    stagedCount += listings.length;
    onProgress?.(stagedCount / file.header.listingCount);
  }
}

async function replaceListings(
  connection: SqliteConnection,
  communityIndex: number,
  { vocabulary }: ListingIndexer,
): Promise<void> {
  await deleteListings(connection, communityIndex);
  await insertStagedListings(connection, communityIndex);
  await insertVocabulary(connection, communityIndex, vocabulary);
  await deleteUnusedWords(connection);
}

/** Replaces a community's listings and resolves its new subscription. Requires a transaction. */
export async function importDirectory(
  connection: SqliteConnection,
  request: ImportRequest,
): Promise<Subscription> {
  const { community } = request;
  const file = await openDirectoryFile(request.files, request.fileUri);
  if (file.header.communityId !== community.id) {
    const message = `expected communityId ${community.id}, received ${file.header.communityId}`;
    throw new DirectoryError('wrongCommunity', message);
  }
  const indexer = createListingIndexer(community);
  await stageFile(connection, file, indexer, request);

  const subscription: Subscription = {
    communityId: community.id,
    status: 'installed',
    installedVersion: file.header.dataVersion,
    installedSha256: community.sha256,
    installedListingCount: file.header.listingCount,
    lastCheckedAt: request.lastCheckedAt,
    failureReason: null,
  };
  await insertCommunity(connection, community);
  const communityIndex = await saveSubscription(connection, subscription);
  await replaceListings(connection, communityIndex, indexer);
  throwIfCancelled(request.signal);
  return subscription;
}
