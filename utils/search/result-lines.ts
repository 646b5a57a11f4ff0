import { i18n } from '@/locales/i18n';
import type { Contact, ContactPhone } from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import type { Language } from '@/types/preferences.types';
import type { TextRange } from '@/types/ui.types';
import { joinDetails } from '@/utils/join-details';
import { formatFullAddress, toContactCard } from '@/utils/listing/contact-card';
import { getOtherName } from '@/utils/listing/listing-names';
import { getAddressLine } from '@/utils/listing/listing-text';
import { findDigitHighlights } from '@/utils/phone/digit-highlights';
import { isolateNumber } from '@/utils/phone/format-number';
import { findSearchHighlights, mergeRanges } from '@/utils/text/highlight';
import type { SearchQuery } from '@/utils/text/search-query';

export interface ResultLine {
  text: string;
  highlights: TextRange[];
}

/** The text of a result row. Whatever matched the query is in one of the lines. */
export interface ResultLines {
  name: ResultLine;
  /** At most two, none of them empty. */
  details: ResultLine[];
  /** What the call button dials: the number that the row shows, otherwise the primary one. */
  number: string | undefined;
}

export interface ResultContext {
  query: SearchQuery;
  /** The words that stood in for the query in a search for similar names. */
  matchedWords?: readonly string[];
  language: Language;
  formatNumber(number: string): string;
}

function createLine(text: string, { query, matchedWords }: ResultContext): ResultLine {
  return { text, highlights: findSearchHighlights(text, query, matchedWords) };
}

function hasHighlights(line: ResultLine): boolean {
  return line.highlights.length > 0;
}

function findNumberHighlights(number: string, { phoneDigits, tokens }: SearchQuery): TextRange[] {
  const wholeQueryRanges = findDigitHighlights(number, phoneDigits ?? '');
  if (wholeQueryRanges.length > 0) return wholeQueryRanges;
  return mergeRanges(
    tokens.flatMap((token) => findDigitHighlights(number, token.phoneDigits ?? '')),
  );
}

function createPhoneLine(phone: ContactPhone, context: ResultContext): ResultLine {
  const label = i18n.t(`common.phoneLabels.${phone.label}`, { lng: context.language });
  const number = context.formatNumber(phone.number);
  const text = joinDetails(label, isolateNumber(number));
  const offset = text.lastIndexOf(number);
  const highlights = findNumberHighlights(number, context.query).map(({ start, end }) => ({
    start: start + offset,
    end: end + offset,
  }));
  return { text, highlights };
}

/** Numbers that share an area code all match in part, so the longest match decides. */
function findMatchedPhone(
  phones: ContactPhone[],
  context: ResultContext,
): ContactPhone | undefined {
  const { phoneDigits, tokens } = context.query;
  if (!phoneDigits && !tokens.some((token) => token.phoneDigits)) return undefined;
  const matchLengths = phones.map((phone) =>
    createPhoneLine(phone, context).highlights.reduce(
      (sum, { start, end }) => sum + end - start,
      0,
    ),
  );
  const longestLength = Math.max(...matchLengths);
  return longestLength > 0 ? phones[matchLengths.indexOf(longestLength)] : undefined;
}

/** The postal code is shown only if it matched. */
function createAddressLine(listing: Listing, context: ResultContext): ResultLine {
  const { street, city, postal = '' } = listing;
  const text = hasHighlights(createLine(postal, context))
    ? formatFullAddress({ street, city, postal })
    : getAddressLine(listing);
  return createLine(text, context);
}

/** The type and the keywords. Those that matched come first, because the line may be cut short. */
function createKeywordLine(
  { businessType, keywords }: Listing,
  context: ResultContext,
): ResultLine {
  const matchedKeywords = keywords.filter((keyword) => hasHighlights(createLine(keyword, context)));
  const keywordText = [...new Set([...matchedKeywords, ...keywords])].join(', ');
  return createLine(joinDetails(businessType, keywordText), context);
}

export function getListingLines(listing: Listing, context: ResultContext): ResultLines {
  const card = toContactCard(listing, context.language);
  const name = createLine(card.name, context);
  const otherName = createLine(getOtherName(listing, card.name), context);
  const keywordLine = createKeywordLine(listing, context);
  const matchedPhone = findMatchedPhone(card.phones, context);

  const details = [createAddressLine(listing, context)];
  if (matchedPhone) details.push(createPhoneLine(matchedPhone, context));
  if (!hasHighlights(name) && hasHighlights(otherName)) details.push(otherName);
  if (listing.kind === 'business' || hasHighlights(keywordLine)) details.push(keywordLine);

  return {
    name,
    details: details.filter(({ text }) => text).slice(0, 2),
    number: (matchedPhone ?? card.phones[0])?.number,
  };
}

export function getContactLines(contact: Contact, context: ResultContext): ResultLines {
  const phone = findMatchedPhone(contact.phones, context) ?? contact.phones[0];
  const addressLine = contact.addresses
    .map((address) => createLine(formatFullAddress(address), context))
    .find(hasHighlights);
  return {
    name: createLine(contact.name, context),
    details: [phone && createPhoneLine(phone, context), addressLine].filter((line) => !!line),
    number: phone?.number,
  };
}
