import type { Unsubscribe } from '@/types/device.types';

export interface CallerIdSnapshotService {
  /** Exports the snapshot unless the installed one is current. Exports run one at a time. */
  refreshSnapshot(): Promise<void>;
  /** Refreshes now, on each return to the foreground, and when the language or selection changes. */
  start(): Unsubscribe;
}
