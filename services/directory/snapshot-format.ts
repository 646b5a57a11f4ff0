import type { ListedNumber } from '@/database/directory/number.queries';
import type { Community } from '@/types/directory.types';
import type { Language, Preferences } from '@/types/preferences.types';
import { toCallerIdentity } from '@/utils/listing/caller-identity';
import { getCommunityName } from '@/utils/listing/listing-text';

import type { DirectoryState } from './directory-state';
import { rankListedNumbers } from './rank-listed-numbers';

// docs/caller-id.md defines the format, which Kotlin reads.

/** All that the snapshot depends on, besides the listings. */
export interface SnapshotInputs {
  language: Language;
  selectedCommunityIds: readonly string[];
  communitiesById: Map<string, Community>;
  /** Changes whenever the other fields or the listings do. */
  revision: string;
}

const FORMAT_VERSION = 'v1';
const REVISION_CHECKSUM_LENGTH = 16;
const SEPARATOR = /[\t\r\n]/g;

export function getSnapshotInputs(
  { communities, subscriptions }: DirectoryState,
  { language, communities: selectedCommunityIds }: Preferences,
): SnapshotInputs {
  const communitiesById = new Map(communities.map((community) => [community.id, community]));
  const revisionParts: string[] = [];
  for (const community of communities) {
    const checksum = subscriptions[community.id]?.installedSha256;
    if (!checksum) continue;
    const name = getCommunityName(community, language);
    const selection = selectedCommunityIds.includes(community.id) ? 'selected' : 'other';
    revisionParts.push(`${checksum.slice(0, REVISION_CHECKSUM_LENGTH)},${selection},${name}`);
  }
  const revision = replaceSeparators([language, ...revisionParts.sort()].join(';'));
  return { language, selectedCommunityIds, communitiesById, revision };
}

function replaceSeparators(value: string): string {
  return value.replace(SEPARATOR, ' ');
}

export function formatSnapshotHeader({ revision }: SnapshotInputs): string {
  return `${FORMAT_VERSION}\t${revision}\n`;
}

function formatRow(
  listedNumber: ListedNumber,
  { language, communitiesById }: SnapshotInputs,
): string {
  const community = communitiesById.get(listedNumber.listing.communityId);
  const caller = toCallerIdentity(listedNumber, community, language);
  const texts = [caller.listingId, caller.name, caller.addressLine, caller.communityName];
  const fields = [
    listedNumber.matchKey,
    listedNumber.matchNumber,
    ...texts.map((text) => replaceSeparators(text ?? '')),
    caller.kind,
    caller.phoneLabel,
  ];
  return `${fields.join('\t')}\n`;
}

/** `listedNumbers` must be sorted by key, and hold every listing of each of its numbers. */
export function formatSnapshotRows(
  listedNumbers: readonly ListedNumber[],
  inputs: SnapshotInputs,
): string {
  const groups = rankListedNumbers(listedNumbers, inputs.selectedCommunityIds);
  return Array.from(groups.values(), ([best]) => (best ? formatRow(best, inputs) : '')).join('');
}
