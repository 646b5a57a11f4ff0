import { createListing, createTestDirectory } from '@/dev/testing/test-directory';
import moreNameVariants from '@/fixtures/more-name-variants.json';
import nameVariants from '@/fixtures/name-variants.json';

describe.each([
  ['name-variants.json', nameVariants],
  ['more-name-variants.json', moreNameVariants],
])('%s', (_, { same_name_groups: groups, different_name_pairs: differentNames }) => {
  const differentPairs = differentNames.map((pair) => pair.names);
  const foundNamesByQuery = new Map();

  beforeAll(async () => {
    const spellings = groups.flatMap((group) => [
      ...group.latin,
      ...group.hebrew,
      ...group.yiddish,
    ]);
    const names = [...new Set([...spellings, ...differentPairs.flat()])];
    const { installListings, searchIds, findSimilarIds } = createTestDirectory();
    await installListings(names.map((id) => createListing({ id })));
    for (const name of names) {
      foundNamesByQuery.set(name, [...(await searchIds(name)), ...(await findSimilarIds(name))]);
    }
  });

  const findsName = (query, name) => foundNamesByQuery.get(query).includes(name);
  const findEachOther = ([first, second]) => findsName(first, second) && findsName(second, first);
  const findEitherWay = ([first, second]) => findsName(first, second) || findsName(second, first);
  const getMatchRatio = (pairs, isMatch) => pairs.filter(isMatch).length / pairs.length;

  test('at least 90% of Latin pairs find each other', () => {
    const pairs = groups.flatMap(({ latin }) =>
      latin.flatMap((first, index) => latin.slice(index + 1).map((second) => [first, second])),
    );

    expect(getMatchRatio(pairs, findEachOther)).toBeGreaterThanOrEqual(0.9);
  });

  test.each(['hebrew', 'yiddish'])('at least 80%% of Latin-%s pairs find each other', (script) => {
    const pairs = groups.flatMap((group) =>
      group.latin.flatMap((first) => group[script].map((second) => [first, second])),
    );

    expect(getMatchRatio(pairs, findEachOther)).toBeGreaterThanOrEqual(0.8);
  });

  test('at most 40% of different names match in either direction', () => {
    expect(getMatchRatio(differentPairs, findEitherWay)).toBeLessThanOrEqual(0.4);
  });
});
