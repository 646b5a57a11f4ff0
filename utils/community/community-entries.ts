import type { Community } from '@/types/directory.types';
import type { CommunityEntry, CommunityStatus } from '@/types/updates.types';
import { groupBy } from '@/utils/group-by';

import { formatCommunityId } from './community-text';

export interface RegionGroup {
  region: string;
  entries: CommunityEntry[];
}

export interface TotalProgress {
  receivedBytes: number;
  totalBytes: number;
  /** Covers downloading and installing, so it reaches 1 only when everything is searchable. */
  fraction: number;
}

/** The shares of a community's progress. The remainder is indexing, which reports no progress. */
const DOWNLOAD_SHARE = 0.7;
const IMPORT_SHARE = 0.25;

const PHASES_BY_PRIORITY: CommunityStatus['phase'][] = [
  'downloading',
  'installing',
  'queued',
  'failed',
  'waitingForWifi',
  'downloadNeeded',
  'updateAvailable',
  'installed',
];

/** Describes a selected community that the catalog lacks, so that it can be retried or removed. */
export function describeUnknownCommunity(id: string): Community {
  const name = formatCommunityId(id);
  return {
    id,
    name,
    region: '',
    countryCode: '',
    dataVersion: 0,
    listingCount: 0,
    sizeBytes: 0,
    sha256: '',
  };
}

/** The region of `homeCountry` comes first, then the regions with the most communities. */
export function groupByRegion(
  entries: readonly CommunityEntry[],
  homeCountry?: string,
): RegionGroup[] {
  const homeRegion = entries.find(({ community }) => community.countryCode === homeCountry)
    ?.community.region;
  const getRank = (group: RegionGroup): number =>
    group.region === homeRegion ? entries.length : group.entries.length;
  return [...groupBy(entries, ({ community }) => community.region)]
    .map(([region, regionEntries]) => ({
      region,
      entries: regionEntries.sort((first, second) => first.name.localeCompare(second.name)),
    }))
    .sort((first, second) => getRank(second) - getRank(first));
}

/** `getShare` gives the part of each community's size that counts. */
export function sumSizeBytes(
  entries: readonly CommunityEntry[],
  getShare: (status: CommunityStatus) => number = () => 1,
): number {
  return entries.reduce(
    (sum, { community, status }) => sum + community.sizeBytes * getShare(status),
    0,
  );
}

function getReceivedShare(status: CommunityStatus): number {
  if (status.phase === 'downloading') return status.fraction;
  return status.phase === 'installing' || status.phase === 'installed' ? 1 : 0;
}

function getCompletedShare(status: CommunityStatus): number {
  if (status.phase === 'installed') return 1;
  const importedShare = status.phase === 'installing' ? status.fraction : 0;
  return DOWNLOAD_SHARE * getReceivedShare(status) + IMPORT_SHARE * importedShare;
}

export function getTotalProgress(entries: readonly CommunityEntry[]): TotalProgress {
  const totalBytes = sumSizeBytes(entries);
  return {
    receivedBytes: sumSizeBytes(entries, getReceivedShare),
    totalBytes,
    fraction: totalBytes > 0 ? sumSizeBytes(entries, getCompletedShare) / totalBytes : 0,
  };
}

/** The status that stands for all of `entries`: the one that most needs the user's attention. */
export function findLeadingStatus(entries: readonly CommunityEntry[]): CommunityStatus | undefined {
  const statuses = entries.map(({ status }) => status);
  return PHASES_BY_PRIORITY.flatMap((phase) =>
    statuses.filter((status) => status.phase === phase),
  )[0];
}
