import type { NodeDirectory } from '@/dev/directory/node-directory';
import type { Listing, ListingMatch, SearchRequest } from '@/types/directory.types';
import { toDialString } from '@/utils/phone/dial-string';
import { getMatchNumbers, toE164 } from '@/utils/phone/match-number';

import { parseRequest, type QueryRequest } from './request.schema';

function getListingIds(listings: readonly Listing[]): string[] {
  return listings.map((listing) => listing.id);
}

function getMatchIds(matches: readonly ListingMatch[]): string[] {
  return [...new Set(matches.map((match) => match.listing.id))];
}

async function answerSearch({ listings }: NodeDirectory, request: SearchRequest): Promise<object> {
  const exactResult = await listings.searchListings(request);
  const similarResult = await listings.findSimilarListings(request, exactResult);
  return {
    listingIds: getListingIds(exactResult.listings),
    similarListingIds: getListingIds(similarResult.listings),
  };
}

/** Resolves the ids of the listings of a call from `number` to a phone in `region`, best first. */
export async function findCallerIds(
  { directory, listings }: NodeDirectory,
  number: string,
  region: string,
): Promise<string[]> {
  const countries = directory.store.getState().communities.map(({ countryCode }) => countryCode);
  const matchNumbers = getMatchNumbers(number, {
    deviceRegions: [region],
    installedCountries: [...new Set(countries)],
  });
  const matchesByNumber = await listings.findListingsByNumbers(matchNumbers);
  return getMatchIds(matchNumbers.flatMap((matchNumber) => matchesByNumber.get(matchNumber) ?? []));
}

async function answerRequest(services: NodeDirectory, request: QueryRequest): Promise<object> {
  switch (request.type) {
    case 'search':
      return answerSearch(services, request);
    case 'dialPad': {
      const matches = await services.listings.findDialPadMatches({ digits: request.digits });
      return { listingIds: getMatchIds(matches) };
    }
    case 'callerId':
      return { listingIds: await findCallerIds(services, request.number, request.region) };
    case 'parseNumber':
      return {
        e164: toE164(request.input, [request.region]),
        dialString: toDialString(request.input, request.region),
      };
  }
}

/** Resolves one line of JSON. A request that cannot be answered gets an `error` field. */
export async function answerLine(services: NodeDirectory, line: string): Promise<string> {
  const startTime = performance.now();
  let response: object;
  try {
    response = await answerRequest(services, parseRequest(line));
  } catch (error) {
    response = { error: String(error) };
  }
  const durationMs = Number((performance.now() - startTime).toFixed(3));
  return JSON.stringify({ ...response, durationMs });
}
