import { observeSqlite } from '@/dev/directory/observe-sqlite';
import type { Dependencies } from '@/types/dependencies.types';

/** `operation` is an SQL statement, or a method's name followed by its file URI. */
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

  return {
    ...dependencies,
    sqlite: observeSqlite(sqlite, async ({ sql, runCall }) => {
      await onOperation(sql);
      return runCall();
    }),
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
