import { createListing, createListings, createTestDirectory } from '@/dev/testing/test-directory';

const getIds = (listings) => listings.map((listing) => listing.id);
const getMatchIds = (matches) => matches.map((match) => match.listing.id);
const createBusiness = (id, businessType) => createListing({ id, kind: 'business', businessType });

describe('searchListings', () => {
  test('lists name matches before address matches', async () => {
    const { installListings, searchIds } = createTestDirectory();
    await installListings([
      createListing({ id: 'Adler', street: '4 Rose Lane' }),
      createListing({ id: 'Rosenfeld' }),
      createListing({ id: 'Rosenbaum' }),
    ]);

    expect(await searchIds('rose')).toEqual(['Rosenbaum', 'Rosenfeld', 'Adler']);
  });

  test('lists a business type without text', async () => {
    const { installListings, searchIds } = createTestDirectory();
    await installListings([createBusiness('Taxi', 'Car Service'), createBusiness('Dealer', 'Car')]);

    expect(await searchIds('', { kind: 'business', businessType: 'Car' })).toEqual(['Dealer']);
  });

  test.each([
    [200, false],
    [201, true],
  ])('with %i matches, isLimitReached is %s', async (listingCount, isLimitReached) => {
    const { installListings, listings } = createTestDirectory();
    await installListings(createListings('Cohen', listingCount));

    const result = await listings.searchListings({ text: 'cohen', kind: 'residential' });

    expect([result.listings.length, result.isLimitReached]).toEqual([200, isLimitReached]);
  });

  test.each(['business', 'name', 'type', 'keys'])('%s matches no internal token', async (text) => {
    const { installListings, searchIds } = createTestDirectory();
    await installListings([createBusiness('Golden Crust', 'Bakery')]);

    expect(await searchIds(text, { kind: 'business' })).toEqual([]);
  });

  test('answers a query of 200 characters', async () => {
    const { installListings, searchIds } = createTestDirectory();
    await installListings([createListing({ id: 'Adler', street: '1 Main Street' })]);

    expect(await searchIds('1 '.repeat(100))).toEqual(['Adler']);
  });

  test('refuses a query of 201 characters', async () => {
    const { searchIds } = createTestDirectory();

    await expect(searchIds('a'.repeat(201))).rejects.toMatchObject({ code: 'queryTooLong' });
  });
});

describe('findDialPadMatches', () => {
  test('reports the phone that contains the digits', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([
      createListing({ id: 'Adler', numbers: ['+18455550101', '+972525550189'] }),
    ]);

    const matches = await listings.findDialPadMatches({ digits: '052555' });

    expect(matches).toMatchObject([{ matchedBy: 'number', phone: { e164: '+972525550189' } }]);
  });

  test('lists T9 matches in both scripts after the number matches', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([
      createListing({ id: 'Katz' }),
      createListing({ id: 'לוקס' }),
      createListing({ id: 'Zweig', numbers: ['+18455555289'] }),
    ]);

    const matches = await listings.findDialPadMatches({ digits: '5289' });

    expect(matches.map(({ listing, matchedBy }) => [listing.id, matchedBy])).toEqual([
      ['Zweig', 'number'],
      ['Katz', 'name'],
      ['לוקס', 'name'],
    ]);
  });

  test('matches no names once a plus is typed', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'Katz' })]);

    expect(await listings.findDialPadMatches({ digits: '+5289' })).toEqual([]);
  });

  test('finds a short code', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'Taxi', numbers: ['*2700'] })]);

    expect(getMatchIds(await listings.findDialPadMatches({ digits: '*27' }))).toEqual(['Taxi']);
  });
});

describe('findListingsByNumbers', () => {
  test('ranks by selected community, then residential, then id', async () => {
    const { installListings, listings, preferences } = createTestDirectory();
    await installListings([createListing({ id: 'a' })], { id: 'lakewood' });
    await installListings([
      createBusiness('b'),
      createListing({ id: 'd' }),
      createListing({ id: 'c', displayName: 'Zweig' }),
    ]);
    await preferences.updatePreferences({ communities: ['monsey'] });

    const matches = await listings.findListingsByNumbers(['+18455550100']);

    expect(getMatchIds(matches.get('+18455550100'))).toEqual(['c', 'd', 'b', 'a']);
  });

  test('does not name a number that shares only its last 10 digits', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'Antwerp', numbers: ['+3235550129'] })]);

    expect(await listings.findListingsByNumbers(['+13235550129'])).toEqual(new Map());
  });

  test("matches a short code only in its community's country", async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'Rescue', numbers: ['1221'] })], {
      countryCode: 'IL',
    });

    const matches = await listings.findListingsByNumbers(['IL:1221', 'US:1221', 'IL:*1221']);

    expect([...matches.keys()]).toEqual(['IL:1221']);
  });

  test('returns a listing once if it has the number twice', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([
      createListing({ id: 'Office', numbers: ['+18455550100', '+18455550100'] }),
    ]);

    const matches = await listings.findListingsByNumbers(['+18455550100']);

    expect(matches.get('+18455550100')).toMatchObject([{ phone: { isPrimary: true } }]);
  });

  test('reads a batch with one query', async () => {
    const { installListings, listings, setSqliteObserver } = createTestDirectory();
    const installedListings = createListings('Cohen', 50);
    await installListings(installedListings);
    const statements = [];
    setSqliteObserver(({ sql, runCall }) => {
      statements.push(sql);
      return runCall();
    });

    const matches = await listings.findListingsByNumbers(
      installedListings.map(({ phones }) => phones[0].e164),
    );

    expect(matches.size).toBe(50);
    expect(statements.filter((sql) => sql.startsWith('SELECT'))).toHaveLength(1);
  });
});

describe('getListingsByIds', () => {
  test('returns every published field', async () => {
    const { installListings, listings } = createTestDirectory();
    const listing = createListing({
      id: 'full',
      kind: 'business',
      displayName: 'Café "Zoé" 🥐',
      lastName: 'Zoé',
      hebrewName: 'קפה זואי',
      businessType: 'Bakery',
      keywords: ['challah', 'cake'],
      street: '9 Quarry Road',
      city: 'Monsey',
      postal: '10952',
      lat: 0,
      lng: -74.06812345678901,
      email: 'orders@example.com',
      website: 'https://example.com',
      details: 'Sunday\tclosed\nC:\\',
      isEmergency: true,
      updatedVersion: 7,
      phones: [
        { e164: '+18455550100', extension: '012', label: 'work', isPrimary: true },
        { shortCode: '*2700', label: 'other', isPrimary: false },
      ],
    });
    await installListings([listing]);

    expect(await listings.getListingsByIds(['full'])).toStrictEqual([
      { ...listing, communityId: 'monsey' },
    ]);
  });

  test('keeps the order of the ids and skips those not installed', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'a' }), createListing({ id: '0012' })]);

    expect(getIds(await listings.getListingsByIds(['a', 'gone', '0012']))).toEqual(['a', '0012']);
  });

  test('returns a listing once while it is in two communities', async () => {
    const { installListings, listings } = createTestDirectory();
    await installListings([createListing({ id: 'moved' })]);
    await installListings([createListing({ id: 'moved' })], { id: 'lakewood' });

    expect(await listings.getListingsByIds(['moved'])).toHaveLength(1);
  });
});

test('lists the emergency listings of the selected communities first', async () => {
  const { installListings, listings, preferences } = createTestDirectory();
  await installListings([createListing({ id: 'Ambulance', isEmergency: true })], {
    id: 'lakewood',
  });
  await installListings([
    createListing({ id: 'Patrol', isEmergency: true }),
    createBusiness('Deli'),
  ]);
  await preferences.updatePreferences({ communities: ['monsey'] });

  expect(getIds(await listings.listEmergencyListings())).toEqual(['Patrol', 'Ambulance']);
});

describe('listBusinessTypes', () => {
  const { installListings, listings } = createTestDirectory();

  beforeAll(async () => {
    await installListings([createBusiness('a', 'Grocery'), createBusiness('b', 'Grocery')]);
    await installListings([createBusiness('c', 'grocery '), createBusiness('d', 'Bakery')], {
      id: 'lakewood',
    });
  });

  test('counts the spellings of a type together, most frequent type first', async () => {
    expect(await listings.listBusinessTypes()).toEqual([
      { businessType: 'Grocery', listingCount: 3 },
      { businessType: 'Bakery', listingCount: 1 },
    ]);
  });

  test('counts only the given communities', async () => {
    expect(await listings.listBusinessTypes(['monsey'])).toEqual([
      { businessType: 'Grocery', listingCount: 2 },
    ]);
  });
});
