import type { Dependencies } from '@/types/dependencies.types';
import type { SqliteConnection } from '@/types/sqlite.types';

/** `operation` is the method's name, followed by its SQL or file URI. */
type Interceptor = (operation: string) => void | Promise<void>;

/** Calls `onOperation` before each SQL statement and file operation, which fails if it rejects. */
export function interceptStorage(
  dependencies: Dependencies,
  onOperation: Interceptor,
): Dependencies {
  const { sqlite, files, telecom } = dependencies;

  function intercept<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      await onOperation(`${method.name} ${String(parameters[0])}`);
      return method(...parameters);
    };
  }

  async function openConnection(databaseName: string): Promise<SqliteConnection> {
    const connection = await sqlite.openConnection(databaseName);
    return {
      ...connection,
      executeScript: intercept(connection.executeScript),
      runStatement: intercept(connection.runStatement),
      selectRows: intercept(connection.selectRows) as SqliteConnection['selectRows'],
    };
  }

  return {
    ...dependencies,
    sqlite: { ...sqlite, openConnection },
    files: {
      ...files,
      getFileSize: intercept(files.getFileSize),
      readBytes: intercept(files.readBytes),
      appendToFile: intercept(files.appendToFile),
      computeSha256: intercept(files.computeSha256),
      deleteFile: intercept(files.deleteFile),
    },
    telecom: { ...telecom, installCallerIdSnapshot: intercept(telecom.installCallerIdSnapshot) },
  };
}
