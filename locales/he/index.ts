import call from './call.json';
import common from './common.json';
import communities from './communities.json';
import date from './date.json';
import dialPad from './dial-pad.json';
import emergency from './emergency.json';
import listing from './listing.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import preferences from './preferences.json';
import recents from './recents.json';
import search from './search.json';

export const he = {
  call,
  common,
  communities,
  date,
  dialPad,
  emergency,
  listing,
  notices,
  onboarding,
  preferences,
  recents,
  search,
};
