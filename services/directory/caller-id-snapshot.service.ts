import { selectListedNumberPage } from '@/database/directory/number.queries';
import { saveSnapshotSize } from '@/database/directory/storage.queries';
import type { PreferencesService } from '@/services/preferences.service';
import type { AppLifecycle, Unsubscribe } from '@/types/device.types';
import type { Files } from '@/types/files.types';
import type { TelecomModule } from '@/types/telecom.types';
import { runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import type { DirectoryService } from './directory.service';
import {
  formatSnapshotHeader,
  formatSnapshotRows,
  getSnapshotInputs,
  type SnapshotInputs,
} from './snapshot-format';

const TEMPORARY_FILE_NAME = 'caller-id-snapshot.tmp';
const ROWS_PER_PAGE = 500;

export interface CallerIdSnapshotService {
  /**
   * Exports the snapshot unless the installed one is current. Exports run one at a time.
   * If it rejects, the installed snapshot stays.
   */
  refreshSnapshot(): Promise<void>;
  /** Refreshes now, on each return to the foreground, and when the language or selection changes. */
  start(): Unsubscribe;
}

interface CallerIdSnapshotServiceOptions {
  directory: Pick<DirectoryService, 'store' | 'database' | 'loadDirectory'>;
  preferences: Pick<PreferencesService, 'store'>;
  files: Files;
  telecom: Pick<TelecomModule, 'installCallerIdSnapshot' | 'getCallerIdSnapshotRevision'>;
  lifecycle: AppLifecycle;
}

export function createCallerIdSnapshotService({
  directory,
  preferences,
  files,
  telecom,
  lifecycle,
}: CallerIdSnapshotServiceOptions): CallerIdSnapshotService {
  const enqueue = createSerialQueue();

  const getInputs = (): SnapshotInputs =>
    getSnapshotInputs(directory.store.getState(), preferences.store.getState());

  /** Resolves false as soon as `inputs` are outdated, because each page is a separate read. */
  async function writeSnapshot(fileUri: string, inputs: SnapshotInputs): Promise<boolean> {
    await files.deleteFile(fileUri);
    await files.appendToFile(fileUri, formatSnapshotHeader(inputs));
    let previousKey = '';
    for (;;) {
      const page = await directory.database.runBackgroundRead((connection) =>
        selectListedNumberPage(connection, previousKey, ROWS_PER_PAGE),
      );
      if (getInputs().revision !== inputs.revision) return false;
      const lastRow = page.at(-1);
      if (!lastRow) return true;
      await files.appendToFile(fileUri, formatSnapshotRows(page, inputs));
      previousKey = lastRow.matchKey;
    }
  }

  /** Resolves false, and installs nothing, if `inputs` became outdated. */
  async function exportSnapshot(inputs: SnapshotInputs): Promise<boolean> {
    const fileUri = files.getFileUri('documents', TEMPORARY_FILE_NAME);
    try {
      if (!(await writeSnapshot(fileUri, inputs))) return false;
      const sizeBytes = (await files.getFileSize(fileUri)) ?? 0;
      await telecom.installCallerIdSnapshot(fileUri);
      await directory.database.runWrite((connection) => saveSnapshotSize(connection, sizeBytes));
      return true;
    } finally {
      await files.deleteFile(fileUri);
    }
  }

  async function exportUnlessCurrent(): Promise<void> {
    await directory.loadDirectory();
    const installedRevision = await telecom.getCallerIdSnapshotRevision();
    let isCurrent = false;
    while (!isCurrent) {
      const inputs = getInputs();
      isCurrent = inputs.revision === installedRevision || (await exportSnapshot(inputs));
    }
  }

  const refreshSnapshot = (): Promise<void> => enqueue(exportUnlessCurrent);

  function start(): Unsubscribe {
    const requestRefresh = (): void => runDetached('export caller ID snapshot', refreshSnapshot());
    const unsubscribeFromPreferences = preferences.store.subscribe((current, previous) => {
      if (current.language !== previous.language || current.communities !== previous.communities) {
        requestRefresh();
      }
    });
    const unsubscribeFromLifecycle = lifecycle.addListener((isForeground) => {
      if (isForeground) requestRefresh();
    });
    requestRefresh();
    return () => {
      unsubscribeFromPreferences();
      unsubscribeFromLifecycle();
    };
  }

  return { refreshSnapshot, start };
}
