export const MAX_LISTINGS_PER_COMMUNITY = 200_000;
export const MAX_PHONES_PER_LISTING = 20;
/** Counts the line's newline, as the server does. */
export const MAX_LISTING_BYTES = 16 * 1024;
export const MAX_QUERY_LENGTH = 200;
export const MAX_SEARCH_RESULTS = 200;
export const MAX_DIAL_PAD_MATCHES = 50;
