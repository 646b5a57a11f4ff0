import { createListing, createListings, createTestDirectory } from '@/dev/testing/test-directory';

const HEADER = { formatVersion: 1, communityId: 'monsey', dataVersion: 2, listingCount: 1 };
const LISTING = createListing({ id: 'Cohen new' });
const [PHONE] = LISTING.phones;

const encodeLines = (...values) => values.map((value) => `${JSON.stringify(value)}\n`).join('');
const encodeHeader = (fields) => encodeLines({ ...HEADER, ...fields }, LISTING);
const encodeListing = (fields) => encodeLines(HEADER, { ...LISTING, ...fields });
const encodePhone = (fields) => encodeListing({ phones: [{ ...PHONE, ...fields }] });

function encodeListingOfSize(byteCount) {
  const paddingBytes = byteCount - encodeLines({ ...LISTING, details: '' }).length;
  return encodeListing({ details: 'א'.repeat(paddingBytes / 2) + 'a'.repeat(paddingBytes % 2) });
}

test.each([
  ['an empty file', 'truncatedFile', ''],
  ['a file cut inside a line', 'truncatedFile', encodeListing().slice(0, -20)],
  ['a file cut after a line', 'truncatedFile', encodeHeader({ listingCount: 2 })],
  ['a web page', 'malformedFile', '<html>\n<body>Blocked</body>\n'],
  ['a header without a count', 'malformedFile', encodeHeader({ listingCount: undefined })],
  ['more listings than declared', 'malformedFile', encodeHeader({ listingCount: 0 })],
  ['a line that is not JSON', 'malformedFile', `${encodeLines(HEADER)}{"id":\n`],
  ['a line that is null', 'malformedFile', encodeLines(HEADER, null)],
  ['a blank name', 'malformedFile', encodeListing({ displayName: ' ' })],
  ['an unknown kind', 'malformedFile', encodeListing({ kind: 'school' })],
  ['a keyword that is a number', 'malformedFile', encodeListing({ keywords: [1] })],
  ['a null phone', 'malformedFile', encodeListing({ phones: [null] })],
  ['a national number', 'malformedFile', encodePhone({ e164: '8455550100' })],
  ['a number and a short code', 'malformedFile', encodePhone({ shortCode: '1221' })],
  ['an extension with a dial command', 'malformedFile', encodePhone({ extension: '*21#' })],
  ['a repeated id', 'malformedFile', encodeLines({ ...HEADER, listingCount: 2 }, LISTING, LISTING)],
  ["another community's file", 'wrongCommunity', encodeHeader({ communityId: 'lakewood' })],
  ['an unknown format with other fields', 'unsupportedFormat', encodeLines({ formatVersion: 2 })],
  ['200,001 listings', 'limitExceeded', encodeHeader({ listingCount: 200_001 })],
  ['21 phones', 'limitExceeded', encodeListing({ phones: Array(21).fill(PHONE) })],
  ['a line one byte over 16 KiB', 'limitExceeded', encodeListingOfSize(16_385)],
  ['a line longer than a chunk', 'limitExceeded', encodeListingOfSize(300_000)],
])('refuses %s as %s and keeps the installed version', async (_, code, content) => {
  const { installListings, installFile, searchIds, directory } = createTestDirectory();
  await installListings([createListing({ id: 'Cohen old' })]);

  await expect(installFile(content)).rejects.toMatchObject({ name: 'DirectoryError', code });

  expect(await searchIds('cohen')).toEqual(['Cohen old']);
  expect(directory.store.getState().subscriptions.monsey.installedVersion).toBe(1);
});

test.each([
  ['an unknown header field', encodeHeader({ publisher: 'office' })],
  ['an unknown listing field', encodeListing({ openingHours: { sunday: [9, 17] } })],
  ['20 phones', encodeListing({ phones: Array(20).fill(PHONE) })],
  ['a line of exactly 16 KiB', encodeListingOfSize(16_384)],
  ['a byte order mark and CRLF', `\ufeff${encodeListing().replaceAll('\n', '\r\n')}`],
])('accepts %s', async (_, content) => {
  const { installFile, searchIds } = createTestDirectory();

  await installFile(content);

  expect(await searchIds('cohen')).toEqual(['Cohen new']);
});

test('names the line and the field of a defect in a later chunk', async () => {
  const listings = [...createListings('Cohen', 999), { ...LISTING, city: 7 }];
  const content = encodeLines({ ...HEADER, listingCount: 1000 }, ...listings);

  await expect(createTestDirectory().installFile(content)).rejects.toThrow(
    'line 1001 has an invalid city',
  );
});
