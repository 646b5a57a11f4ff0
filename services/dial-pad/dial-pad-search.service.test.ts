import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { startNumberServices, UNAVAILABLE_SQLITE } from '@/dev/testing/number-sources';
import { createListing } from '@/dev/testing/test-directory';
import { getCallerName } from '@/utils/caller-name';

const MIRIAM = buildContact('Miriam Adler', '(845) 555-0147');
const MANY_LISTINGS = Array.from({ length: 60 }, (_, index) =>
  createListing({ id: `Listing ${index}`, numbers: [`+1845767${1000 + index}`] }),
);

function buildCall(number, fields) {
  return { number, type: 'incoming', minutesAgo: 5, ...fields };
}

async function findRows(options, searchNumber, communityIds) {
  const { services } = await startNumberServices(options);
  const { matches } = await services.dialPadSearch.findMatches(searchNumber, communityIds);
  return matches.map(
    ({ source, caller, number }) => `${source} ${caller ? getCallerName(caller, 'en') : number}`,
  );
}

afterEach(() => jest.restoreAllMocks());

test('lists contacts, then listings, then the call history', async () => {
  const rows = await findRows({ contacts: [MIRIAM], calls: [buildCall('+19175550149')] }, '5014');

  expect(rows).toEqual(['contact Miriam Adler', 'listing Dovid Rosenfeld', 'recent +19175550149']);
});

test('shows a number that is in all three sources once, as the contact', async () => {
  const rows = await findRows({ contacts: [MIRIAM], calls: [buildCall('18455550147')] }, '0147');

  expect(rows).toEqual(['contact Miriam Adler']);
});

test('shows the listing instead if the user prefers the directory', async () => {
  const preferences = { callerIdOrder: 'listingFirst' };

  const rows = await findRows({ contacts: [MIRIAM], preferences }, '0147');

  expect(rows).toEqual(['listing Shloime & Miriam Adler']);
});

test('shows each of the listings that share a number', async () => {
  const listings = [
    createListing({ id: 'Ari', numbers: ['+18455550190'] }),
    createListing({ id: 'Ben', numbers: ['+18455550190'] }),
  ];

  expect(await findRows({ listings }, '0190')).toEqual(['listing Ari', 'listing Ben']);
});

test('shows two copies of a contact once', async () => {
  const contacts = [MIRIAM, buildContact('Miriam Adler', '+18455550147', { id: 'copy' })];

  expect(await findRows({ contacts }, '0147')).toEqual(['contact Miriam Adler']);
});

test('keeps numbers that only end alike apart', async () => {
  const rows = await findRows({ contacts: [buildContact('Esther', '718-555-0142')] }, '0142');

  expect(rows).toEqual(['contact Esther', 'listing Dovid Rosenfeld']);
});

test('matches the country code of a contact that was saved without it', async () => {
  expect(await findRows({ contacts: [MIRIAM] }, '+18455550147')).toEqual(['contact Miriam Adler']);
});

test('lists T9 name matches after number matches', async () => {
  const options = {
    contacts: [buildContact('Chaya Rosen', '845-555-0118')],
    listings: [createListing({ id: 'Ari', numbers: ['+18457673600'] })],
  };

  expect(await findRows(options, '76736')).toEqual(['listing Ari', 'contact Chaya Rosen']);
});

test('matches a Hebrew contact name by T9', async () => {
  const contacts = [buildContact('רבקה לוי', '+972525550191')];

  expect(await findRows({ contacts }, '7382')).toEqual(['contact רבקה לוי']);
});

test('never lets a name match displace a number match', async () => {
  const contacts = [buildContact('Chaya Rosen', '845-555-0118')];

  const rows = await findRows({ contacts, listings: MANY_LISTINGS }, '767');

  expect(rows).toEqual(Array(50).fill(expect.stringMatching(/^listing /)));
});

test('keeps the call history among 50 rows when listings alone would fill them', async () => {
  const calls = [buildCall('+19177670149')];

  const rows = await findRows({ calls, listings: MANY_LISTINGS }, '767');

  expect(rows).toHaveLength(50);
  expect(rows).toContain('recent +19177670149');
});

test('searches only the given communities', async () => {
  const preferences = { communities: ['monsey', 'antwerp'] };

  expect(await findRows({ preferences }, '555012', ['antwerp'])).toEqual(['listing Mendel Rozen']);
});

test('names a recent number whose listing is outside the given communities', async () => {
  const options = {
    preferences: { communities: ['monsey', 'antwerp'] },
    calls: [buildCall('+18455550142')],
  };

  expect(await findRows(options, '0142', ['antwerp'])).toEqual(['recent Dovid Rosenfeld']);
});

test('offers a national number that was logged abroad in its international form', async () => {
  const calls = [buildCall('02079460958', { region: 'GB' })];

  expect(await findRows({ calls }, '0958')).toEqual(['recent +442079460958']);
});

test('still finds contacts when the database fails to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const dependencies = { sqlite: UNAVAILABLE_SQLITE };

  const rows = await findRows({ contacts: [MIRIAM], dependencies }, '5014');

  expect(rows).toEqual(['contact Miriam Adler']);
});

test('keeps a listing whose extension differs from that of a contact', async () => {
  const rows = await findRows(
    { contacts: [buildContact('Reception', '845-555-0186,9')] },
    '5550186',
  );

  expect(rows).toEqual(['contact Reception', 'listing Dr. Yosef Brandler']);
});
