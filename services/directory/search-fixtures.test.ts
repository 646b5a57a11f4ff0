import { createListing, createTestDirectory } from '@/dev/testing/test-directory';
import fixtures from '@/fixtures/search-text.json';
import { getE164DigitForms } from '@/utils/phone/digit-forms';
import { matchesSearchQuery, parseSearchQuery } from '@/utils/text/search-query';
import { getSearchableWords } from '@/utils/text/words';

async function installFixture({ phones, ...fields }) {
  const directory = createTestDirectory();
  await directory.installListings([createListing({ ...fields, id: 'fixture', numbers: phones })]);
  return directory;
}

describe.each(fixtures.cases)('$id ($category): $query', (fixture) => {
  const { listing, query, expected_match: isMatchExpected } = fixture;

  test(`the directory search gives ${isMatchExpected}`, async () => {
    const { searchIds } = await installFixture(listing);

    const ids = await searchIds(query, { kind: listing.kind });

    expect(ids).toEqual(isMatchExpected ? ['fixture'] : []);
  });

  test(`the matcher for contacts gives ${isMatchExpected}`, () => {
    const { displayName, street, city, businessType, keywords, phones } = listing;
    const target = {
      words: getSearchableWords([displayName, street, city, businessType, ...keywords].join(' ')),
      phoneDigits: phones.flatMap(getE164DigitForms),
    };

    expect(matchesSearchQuery(parseSearchQuery(query), target)).toBe(isMatchExpected);
  });
});

test.each(fixtures.cases.filter((fixture) => fixture.user_expected_match))(
  '$id ($category): similar names finds $query',
  async ({ listing, query }) => {
    const { findSimilarIds } = await installFixture(listing);

    expect(await findSimilarIds(query, { kind: listing.kind })).toEqual(['fixture']);
  },
);
