import { DURATIONS_MS } from '@/config/theme';
import type { AppLifecycle } from '@/types/device.types';

export const UNDO_TIMEOUT_MS = DURATIONS_MS.toastWithActionVisible;

export interface PendingDeletion {
  /** Does nothing once the deletion has started. */
  undo(): void;
  /** Resolves when the deletion is done or undone, and rejects if it fails. */
  result: Promise<void>;
}

interface DeletionSteps {
  commit(): Promise<void>;
  /** Runs after an undo, and after `commit` rejects. */
  rollBack(): void;
}

/**
 * Android cannot restore a deleted call, so `commit` runs only after the undo timeout.
 * It runs earlier if the app leaves the foreground, where timers stop and the process can die.
 */
export function scheduleDeletion(
  lifecycle: AppLifecycle,
  { commit, rollBack }: DeletionSteps,
): PendingDeletion {
  let decide: (shouldCommit: boolean) => void;
  const decision = new Promise<boolean>((resolve) => {
    decide = resolve;
  });
  const timer = setTimeout(() => decide(true), UNDO_TIMEOUT_MS);
  const unsubscribe = lifecycle.addListener((isForeground) => {
    if (!isForeground) decide(true);
  });

  async function applyDecision(shouldCommit: boolean): Promise<void> {
    clearTimeout(timer);
    unsubscribe();
    if (!shouldCommit) return rollBack();
    try {
      await commit();
    } catch (error) {
      rollBack();
      throw error;
    }
  }

  return { undo: () => decide(false), result: decision.then(applyDecision) };
}
