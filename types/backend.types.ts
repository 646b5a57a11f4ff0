import type { components } from './api.generated';
import type { Unsubscribe } from './device.types';

type Schemas = components['schemas'];

export type LiveMessage = Schemas['LiveMessage'];

export type BackendFailure =
  /** No response arrived: there is no network, or DNS, TCP or TLS failed. */
  | 'unreachable'
  /** The response ended early. */
  | 'connectionDropped'
  | 'timeout'
  /** A content filter or a captive portal answered instead of the server. */
  | 'blocked'
  | 'serverError'
  | 'invalidResponse';

/** A `BackendFailure`, refined by the state of the phone's connection. */
export type RequestFailure = BackendFailure | 'offline';

export interface DownloadOptions {
  signal: AbortSignal;
  /** Receives the uncompressed file in order. If it rejects, the download rejects with its error. */
  onChunk(chunk: Uint8Array): Promise<void>;
}

export interface LiveListener {
  /** Called on each connection and reconnection. Messages are not replayed, so refetch here. */
  onOpen(): void;
  onMessage(message: LiveMessage): void;
}

/** The directory API. A failed request rejects with a `BackendError`. */
export interface Backend {
  /** The name that the provider of a content filter has to approve. */
  host: string;
  listCommunities(): Promise<Schemas['Community'][]>;
  /** Has no timeout of its own: it runs until the file ends or `signal` aborts. */
  downloadDirectory(communityId: string, options: DownloadOptions): Promise<void>;
  /** Every visible notice, newest first. Sends no request if `communityIds` is empty. */
  listNotices(communityIds: string[]): Promise<Schemas['Notice'][]>;
  /** Reconnects with backoff until unsubscribed. Opens no socket if `communityIds` is empty. */
  subscribeToUpdates(communityIds: string[], listener: LiveListener): Unsubscribe;
}
