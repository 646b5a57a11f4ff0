import type { RequestFailure } from './backend.types';
import type { Community } from './directory.types';
import type { Preferences } from './preferences.types';

export type CommunitySelection = Pick<Preferences, 'communities' | 'searchAllCommunities'>;

export type UpdateFailure =
  | RequestFailure
  | 'checksumMismatch'
  /** The checksum matched, but the file is truncated, malformed or another community's. */
  | 'invalidFile'
  | 'unsupportedFormat'
  | 'tooLarge'
  | 'unpublished'
  | 'diskFull'
  | 'storageError'
  /** The process was killed during the update. */
  | 'interrupted';

export interface DownloadProgress {
  phase: 'downloading' | 'installing';
  /** The completed share of `phase`, from 0 to 1. */
  fraction: number;
}

export type DownloadState = { phase: 'queued' | 'waitingForWifi' } | DownloadProgress;

export interface Download {
  communityId: string;
  /** True if the user exempted this download from Wi-Fi only. */
  allowsMobileData: boolean;
  state: DownloadState;
}

export interface UpdatesState {
  /** In the order in which they were requested. At most one is running. */
  downloads: Download[];
  /** By community id. Also saved in the subscription, unless the failure prevents that. */
  downloadFailures: Partial<Record<string, UpdateFailure>>;
  runningCheckCount: number;
  /** Why the last check for updates failed. */
  checkFailure: UpdateFailure | null;
  /** True from a check that Wi-Fi only prevented until the next check. */
  isCheckSkipped: boolean;
  /** The number of finished batches, each of which ends with a refresh of the snapshot. */
  batchCount: number;
  snapshotFailure: UpdateFailure | null;
}

export type CommunityStatus =
  | { phase: 'installed' | 'downloadNeeded' | 'updateAvailable' }
  | { phase: 'failed'; failure: UpdateFailure }
  | DownloadState;

/** A community with everything that a row shows about it. */
export interface CommunityEntry {
  community: Community;
  /** In the interface language. */
  name: string;
  status: CommunityStatus;
  isSelected: boolean;
  /** Whether a version is searchable, which is independent of `status`. */
  hasListings: boolean;
}

/** The state of all updates together. */
export type UpdateSummary =
  | { phase: 'checking' | 'downloading' | 'skipped' | 'pending' | 'current' }
  | { phase: 'failed'; failure: UpdateFailure };
