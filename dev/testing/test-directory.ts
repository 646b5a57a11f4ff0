import { join } from 'node:path';

import { encodeDirectoryFile } from '@/dev/backend/directory-file';
import { createNodeDirectory, type NodeDirectory } from '@/dev/directory/node-directory';
import { observeSqlite, type SqliteObserver } from '@/dev/directory/observe-sqlite';
import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import type { InstallOptions } from '@/services/directory/import-directory';
import type { Community, PublishedListing, SearchRequest } from '@/types/directory.types';

import { createDataDirectory } from './data-directory';

export interface TestDirectory extends NodeDirectory {
  databasePath: string;
  /** The community defaults to Monsey. */
  installListings(listings: PublishedListing[], community?: Partial<Community>): Promise<void>;
  /** Installs `content` as Monsey's file. */
  installFile(content: string | Uint8Array, options?: InstallOptions): Promise<void>;
  /** Resolves the ids of the exact results. The kind defaults to residential. */
  searchIds(text: string, request?: Partial<SearchRequest>): Promise<string[]>;
  findSimilarIds(text: string, request?: Partial<SearchRequest>): Promise<string[]>;
  /** Passes every later SQLite call through `observer`. */
  setSqliteObserver(observer: SqliteObserver): void;
}

type ListingFields = Partial<PublishedListing> & { id: string; numbers?: string[] };

/** The name defaults to the id. Each of `numbers` is in E.164 form, or is a short code. */
export function createListing({
  numbers = ['+18455550100'],
  ...fields
}: ListingFields): PublishedListing {
  return {
    kind: 'residential',
    displayName: fields.id,
    keywords: [],
    street: '',
    city: '',
    isEmergency: false,
    updatedVersion: 1,
    phones: numbers.map((number, index) => ({
      ...(number.startsWith('+') ? { e164: number } : { shortCode: number }),
      label: index === 0 ? 'home' : 'mobile',
      isPrimary: index === 0,
    })),
    ...fields,
  };
}

/** The listings' ids and names are `<name> 0000`, `<name> 0001` and so on. */
export function createListings(name: string, count: number): PublishedListing[] {
  return Array.from({ length: count }, (_, index) => {
    const digits = String(index).padStart(4, '0');
    return createListing({ id: `${name} ${digits}`, numbers: [`+1845555${digits}`] });
  });
}

export function createCommunity(fields: Partial<Community> = {}): Community {
  return {
    id: 'monsey',
    name: 'Monsey',
    region: 'North America',
    countryCode: 'US',
    dataVersion: 1,
    listingCount: 0,
    sizeBytes: 0,
    sha256: '0'.repeat(64),
    ...fields,
  };
}

export function encodeListings(
  listings: PublishedListing[],
  community?: Partial<Community>,
): Uint8Array {
  return encodeDirectoryFile({ community: createCommunity(community), listings });
}

/** The real directory services on real SQLite. Reusing `dataDirectory` restarts the app. */
export function createTestDirectory(dataDirectory = createDataDirectory()): TestDirectory {
  let sqliteObserver: SqliteObserver = ({ runCall }) => runCall();
  const sqlite = observeSqlite(createNodeSqlite(dataDirectory), (call) => sqliteObserver(call));
  const services = createNodeDirectory(dataDirectory, sqlite);
  const { files, directory, listings } = services;

  async function installFile(
    content: string | Uint8Array,
    options?: InstallOptions,
    community?: Partial<Community>,
  ): Promise<void> {
    const fileUri = files.getFileUri('cache', crypto.randomUUID());
    await files.appendToFile(fileUri, content);
    const sha256 = await files.computeSha256(fileUri);
    await directory.installCommunity(createCommunity({ ...community, sha256 }), fileUri, options);
  }

  return {
    ...services,
    databasePath: join(dataDirectory, 'directory.db'),
    installFile,
    installListings: (publishedListings, community) =>
      installFile(encodeListings(publishedListings, community), {}, community),
    async searchIds(text, fields) {
      const result = await listings.searchListings({ text, kind: 'residential', ...fields });
      return result.listings.map((listing) => listing.id);
    },
    async findSimilarIds(text, fields) {
      const request: SearchRequest = { text, kind: 'residential', ...fields };
      const exactResult = await listings.searchListings(request);
      const result = await listings.findSimilarListings(request, exactResult);
      return result.listings.map((listing) => listing.id);
    },
    setSqliteObserver(observer) {
      sqliteObserver = observer;
    },
  };
}
