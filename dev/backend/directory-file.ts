import type { components } from '@/types/api.generated';

type Schemas = components['schemas'];

/** Faults in the published file itself. Its checksum matches, so only the importer can notice. */
export type FileFault = 'truncatedFile' | 'malformedFile' | 'otherCommunityFile' | 'unknownFormat';

export interface PublishedDirectory {
  community: Omit<Schemas['Community'], 'listingCount' | 'sizeBytes' | 'sha256'>;
  listings: Schemas['Listing'][];
}

/** Encodes `directory` as the server does. A `fault` that is not a FileFault changes nothing. */
export function encodeDirectoryFile(
  { community, listings }: PublishedDirectory,
  fault: string | null = null,
): Uint8Array<ArrayBuffer> {
  const header: Schemas['DirectoryHeader'] = {
    formatVersion: fault === 'unknownFormat' ? 2 : 1,
    communityId: fault === 'otherCommunityFile' ? 'another-community' : community.id,
    dataVersion: community.dataVersion,
    listingCount: listings.length,
  };
  const lines = [header, ...listings].map((value) => `${JSON.stringify(value)}\n`);
  if (fault === 'truncatedFile') lines.pop();
  if (fault === 'malformedFile') lines.splice(-1, 1, '{"id":\n');
  return new TextEncoder().encode(lines.join(''));
}
