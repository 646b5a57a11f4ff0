/**
 * Logs a failure that the app recovers from. Only the error's type and code are logged,
 * because its message can quote a name or a phone number.
 */
export function reportError(operation: string, error: unknown): void {
  const type = error instanceof Error ? error.name : typeof error;
  const code = error instanceof Error && 'code' in error ? ` (${String(error.code)})` : '';
  console.warn(`${operation} failed: ${type}${code}`);
}

/** Runs `task` without waiting for it, and reports its failure as `operation`. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportError(operation, error));
}
