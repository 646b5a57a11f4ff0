import type { MapLocation } from '@/types/listing-detail.types';

import { formatFullAddress } from './contact-card';

const WEB_SCHEME = /^https?:\/\//i;
/** A dotted host with an optional port and path. It has no user name, which could hide the host. */
const HOST_AND_PATH = /^[\p{L}\p{N}_-]+(?:\.[\p{L}\p{N}_-]+)+(?::\d+)?(?:[/?#]\S*)?$/u;

/** Returns null unless `website` is an http or https address. One without a scheme gets https. */
export function toWebsiteUrl(website: string): string | null {
  const text = website.trim();
  const scheme = WEB_SCHEME.exec(text)?.[0].toLowerCase() ?? 'https://';
  const hostAndPath = text.replace(WEB_SCHEME, '');
  return HOST_AND_PATH.test(hostAndPath) ? scheme + hostAndPath : null;
}

/** Returns `website` without an http or https scheme and a trailing slash. */
export function formatWebsite(website: string): string {
  return website.trim().replace(WEB_SCHEME, '').replace(/\/$/, '');
}

/** Parentheses delimit the label of a `geo:` query, and `encodeURIComponent` leaves them. */
function encodeGeoText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns null if `location` has neither coordinates nor a street. */
export function toMapUrl(location: MapLocation, label: string): string | null {
  const { lat, lng, street } = location;
  if (lat !== undefined && lng !== undefined) {
    return `geo:${lat},${lng}?q=${lat},${lng}(${encodeGeoText(label)})`;
  }
  return street ? `geo:0,0?q=${encodeGeoText(formatFullAddress(location))}` : null;
}
