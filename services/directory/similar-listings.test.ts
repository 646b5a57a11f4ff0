import { createListing, createListings, createTestDirectory } from '@/dev/testing/test-directory';

async function installNames(...names) {
  const directory = createTestDirectory();
  await directory.installListings(names.map((id) => createListing({ id })));
  return directory;
}

async function findSimilar(listings, text) {
  const request = { text, kind: 'residential' };
  return listings.findSimilarListings(request, await listings.searchListings(request));
}

test('finds a family in every spelling and script, without the exact results', async () => {
  const { findSimilarIds } = await installNames('Schwartz', 'Shwartz', 'Szwarc', 'שוורץ', 'שווארץ');

  const ids = await findSimilarIds('Schwartz');

  expect(ids.sort()).toEqual(['Shwartz', 'Szwarc', 'שווארץ', 'שוורץ']);
});

test('lists the closest spelling first', async () => {
  const { findSimilarIds } = await installNames('Altfriedman', 'Fraidman', 'Frydman', 'Phriedman');

  expect(await findSimilarIds('Friedman')).toEqual([
    'Phriedman',
    'Frydman',
    'Fraidman',
    'Altfriedman',
  ]);
});

test.each([
  ['the end of a word', 'wald', 'Tannenwald'],
  ['the middle of a word', 'nenw', 'Tannenwald'],
  ['a Hebrew word after the conjunction', 'מלכה', 'משה ומלכה'],
  ['a Hebrew word after the conjunction, from Latin', 'Malka', 'משה ומלכה'],
  ['a final consonant that can be voiceless, in Hebrew', 'Goldberg', 'גולדברג'],
  ['one word, from two', 'Ben David', 'Bendavid'],
  ['two words, from one', 'Bendavid', 'Ben David'],
  ['two Hebrew words, from one Latin word', 'Bendavid', 'בן דוד'],
  ['part of a word in another script', 'ович', 'Рабинович'],
])('finds %s', async (_, query, name) => {
  const { findSimilarIds } = await installNames(name, 'Adler');

  expect(await findSimilarIds(query)).toEqual([name]);
});

test.each([
  ['quarry rd', '9 Quarry Road'],
  ['quarry road', '9 Quarry Rd.'],
])('%s finds the street %s', async (query, street) => {
  const { installListings, findSimilarIds } = createTestDirectory();
  await installListings([createListing({ id: 'Adler', street })]);

  expect(await findSimilarIds(query)).toEqual(['Adler']);
});

test('requires every word of the query', async () => {
  const { findSimilarIds } = await installNames('Kohn, Moishe', 'Kohn, Dovid');

  expect(await findSimilarIds('cohen moshe')).toEqual(['Kohn, Moishe']);
});

test('requires the digits of the query', async () => {
  const { installListings, findSimilarIds } = createTestDirectory();
  await installListings(createListings('Kohn', 3));

  expect(await findSimilarIds('cohen 555-0002')).toEqual(['Kohn 0002']);
});

test('ranks a similar name above a similar street', async () => {
  const { installListings, findSimilarIds } = createTestDirectory();
  await installListings([
    createListing({ id: 'Adler', street: '4 Kohn Lane' }),
    createListing({ id: 'Kohn' }),
  ]);

  expect(await findSimilarIds('cohen')).toEqual(['Kohn', 'Adler']);
});

describe('filters', () => {
  const { installListings, findSimilarIds } = createTestDirectory();

  beforeAll(async () => {
    await installListings([
      createListing({ id: 'Kohn' }),
      createListing({ id: 'Kohn Bread', kind: 'business', businessType: 'Bakery' }),
      createListing({ id: 'Kohn Meat', kind: 'business', businessType: 'Butcher' }),
    ]);
    await installListings([createListing({ id: 'Cohn' })], { id: 'lakewood' });
  });

  test.each([
    [{ kind: 'business' }, ['Kohn Bread', 'Kohn Meat']],
    [{ kind: 'business', businessType: 'Butcher' }, ['Kohn Meat']],
    [{ communityIds: ['lakewood'] }, ['Cohn']],
  ])('obeys %j', async (filters, expectedIds) => {
    expect(await findSimilarIds('cohen', filters)).toEqual(expectedIds);
  });
});

test('shares the limit of 200 with the exact results', async () => {
  const { installListings, listings } = createTestDirectory();
  await installListings([...createListings('Cohen', 150), ...createListings('Kohn', 60)]);

  const result = await findSimilar(listings, 'cohen');

  expect(result.listings).toHaveLength(50);
  expect(result.isLimitReached).toBe(true);
});

test('distant spellings do not use up the limit before a close one', async () => {
  const { installListings, findSimilarIds } = createTestDirectory();
  await installListings([...createListings('Cahan', 250), createListing({ id: 'Kohen' })]);

  const [closestId] = await findSimilarIds('cohen');

  expect(closestId).toBe('Kohen');
});

test('reports a matched word in each script of a listing', async () => {
  const { installListings, listings } = createTestDirectory();
  await installListings([createListing({ id: 'Rosenfeld', hebrewName: 'רוזנפלד' })]);

  const { matchedWords } = await findSimilar(listings, 'rozenfeld');

  expect(matchedWords.sort()).toEqual(['rosenfeld', 'רוזנפלד']);
});

test('reports the words to highlight', async () => {
  const { listings } = await installNames('Kohn Tannenwald');

  const { matchedWords } = await findSimilar(listings, 'cohen wald');

  expect(matchedWords).toEqual(['kohn', 'wald']);
});
