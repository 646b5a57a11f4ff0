import { createFakeLocale } from '@/dev/stand-ins/fake-locale';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { createNodeFiles } from '@/dev/stand-ins/node-files';
import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import {
  createDirectoryService,
  type DirectoryService,
} from '@/services/directory/directory.service';
import { createListingsService, type ListingsService } from '@/services/directory/listings.service';
import { createPreferencesService, type PreferencesService } from '@/services/preferences.service';
import type { Files } from '@/types/files.types';
import type { Sqlite } from '@/types/sqlite.types';

export interface NodeDirectory {
  files: Files;
  preferences: PreferencesService;
  directory: DirectoryService;
  listings: ListingsService;
}

/** The app's directory services under Node, with their files in `dataDirectory`, which must exist. */
export function createNodeDirectory(
  dataDirectory: string,
  sqlite: Sqlite = createNodeSqlite(dataDirectory),
): NodeDirectory {
  const files = createNodeFiles(dataDirectory);
  const preferences = createPreferencesService({
    keyValueStorage: createMemoryStorage(),
    locale: createFakeLocale(),
  });
  const directory = createDirectoryService({ sqlite, files });
  return {
    files,
    preferences,
    directory,
    listings: createListingsService({ directory, preferences }),
  };
}
