import type { CallerIdentity } from './telecom.types';

/** ISO 3166 countries in which a number without a country code is read. */
export interface ParsingRegions {
  /** The network, SIM and locale countries, in that order. */
  deviceRegions: string[];
  /** The installed communities' countries; used only for a number valid in no device region. */
  installedCountries: string[];
}

export interface CallRequest {
  dialString: string;
  /** The listing that the user chose to call. */
  callee: CallerIdentity | null;
}
