import type { Unsubscribe } from './device.types';

/** `wifi` includes other unmetered links, such as Ethernet. */
export type ConnectionType = 'none' | 'wifi' | 'cellular';

export interface NetworkState {
  connection: ConnectionType;
  /**
   * Whether Android's own connectivity check passed. It fails behind a captive portal, but also
   * behind a filter that allows the API, so it explains a failure and never prevents a request.
   */
  isValidated: boolean;
}

export interface Network {
  getState(): Promise<NetworkState>;
  addListener(listener: (state: NetworkState) => void): Unsubscribe;
}
