import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { array, object, string } from 'yup';

import { openDirectoryFile } from '@/services/directory/directory-file';
import type { Community } from '@/types/directory.types';
import type { Files } from '@/types/files.types';

import type { NodeDirectory } from './node-directory';

// An input directory holds communities.json, and a <id>.ndjson directory file for each community.

export type CommunityEntry = Pick<Community, 'id' | 'name' | 'region' | 'countryCode'>;

const indexSchema = array(
  object({
    id: string().required(),
    name: string().required(),
    region: string().defined(),
    countryCode: string().required(),
  }).required(),
).required();

export function getIndexPath(inputDirectory: string): string {
  return join(inputDirectory, 'communities.json');
}

export function getDirectoryFilePath(inputDirectory: string, communityId: string): string {
  return join(inputDirectory, `${communityId}.ndjson`);
}

/** Puts `path` in the message of any error that `task` throws. */
async function processFile<Result>(path: string, task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    throw new Error(`${path}: ${String(cause)}`, { cause });
  }
}

export function readCommunityEntries(inputDirectory: string): Promise<CommunityEntry[]> {
  const path = getIndexPath(inputDirectory);
  return processFile(path, async () =>
    indexSchema.validate(JSON.parse(await readFile(path, 'utf8'))),
  );
}

/** Adds what the server would report about the directory file at `path`. */
export async function describeCommunity(
  files: Files,
  entry: CommunityEntry,
  path: string,
): Promise<Community> {
  const { dataVersion, listingCount } = (await openDirectoryFile(files, path)).header;
  const { size: sizeBytes } = await stat(path);
  return {
    ...entry,
    dataVersion,
    listingCount,
    sizeBytes,
    sha256: await files.computeSha256(path),
  };
}

/** Installs and selects every community of `inputDirectory`. */
export async function installInputDirectory(
  { files, directory, preferences }: NodeDirectory,
  inputDirectory: string,
): Promise<void> {
  const entries = await readCommunityEntries(inputDirectory);
  for (const entry of entries) {
    const path = getDirectoryFilePath(inputDirectory, entry.id);
    await processFile(path, async () =>
      directory.installCommunity(await describeCommunity(files, entry, path), path),
    );
  }
  await preferences.updatePreferences({ communities: entries.map((entry) => entry.id) });
}
