export type Language = 'en' | 'he';

export type CallerIdOrder = 'contactFirst' | 'listingFirst';

export interface SpeedDialEntry {
  /** A key from '2' to '9'. */
  digit: string;
  dialString: string;
}

export interface Preferences {
  isOnboardingComplete: boolean;
  /** Ids of the selected communities, in the order in which they were selected. */
  communities: string[];
  /** Also installs the unselected communities, for search and caller ID only. */
  searchAllCommunities: boolean;
  wifiOnly: boolean;
  language: Language;
  callerIdOrder: CallerIdOrder;
  notifyEvents: boolean;
  notifyPromotions: boolean;
  holdNoticesOnShabbos: boolean;
  speedDial: SpeedDialEntry[];
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
