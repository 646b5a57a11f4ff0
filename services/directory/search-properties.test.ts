import { createRandom } from '@/dev/seed/random';
import { createListing, createTestDirectory } from '@/dev/testing/test-directory';

// The expected results come from a scan that shares no code with the app. Each written word has
// its forms spelled out: the words that it sorts as and is typed as, then any further searchable ones.
const WORDS = {
  Cohen: ['cohen'],
  COHN: ['cohn'],
  Lévy: ['levy'],
  Weiß: ['weiss'],
  Weissman: ['weissman'],
  Lichtenstein: ['lichtenstein'],
  Lichtenstadt: ['lichtenstadt'],
  Łaski: ['laski'],
  David: ['david'],
  'Ben-David': ['ben david', 'bendavid'],
  'O’Hana': ['ohana', 'o hana'],
  כֹּהֵן: ['כהנ'],
  'כ״ץ': ['כצ'],
  'בן־דוד': ['בנ דוד', 'בנדוד'],
  װײס: ['ווייס'],
  Коган: ['коган'],
  '12/3': ['12 3'],
  '121st': ['121st'],
  21212: ['21212'],
};
const KEYS = [
  '',
  '',
  'abcדהו',
  'defאבג',
  'ghiמנ',
  'jklיכל',
  'mnoזחט',
  'pqrsרשת',
  'tuvצק',
  'wxyzסעפ',
];
const NUMBER_PLANS = [
  { callingCode: '1', areaCode: '212', trunkPrefix: '' },
  { callingCode: '972', areaCode: '2', trunkPrefix: '0' },
  { callingCode: '44', areaCode: '121', trunkPrefix: '0' },
];
const COMMUNITY_SIZES = { monsey: 900, jerusalem: 500, london: 40, empty: 0 };
const SELECTED_IDS = ['london', 'jerusalem'];
const BUSINESS_TYPES = ['Cohen', 'Cohen David'];
const QUERY_COUNT = 300;

const repeat = (count, createItem) => Array.from({ length: count }, createItem);
const pickWords = (random, maxCount) =>
  repeat(random.getInteger(1, maxCount), () => random.pickItem(Object.keys(WORDS)));
const getSearchableForms = (words) => words.flatMap((word) => WORDS[word].join(' ').split(' '));
const toKeys = (word) =>
  word.replace(/[a-zא-ת]/g, (letter) => KEYS.findIndex((key) => key.includes(letter)));

// Three distinct digits make the same runs recur within a number and across numbers.
const createDigits = (random, count) => repeat(count, () => random.pickItem('123')).join('');

function createEntry(random, communityId, index) {
  const nameWords = pickWords(random, 3);
  const hebrewNameWords = random.getBoolean(0.2) ? pickWords(random, 1) : [];
  const [street, city, postal, keyword] = repeat(4, () =>
    random.getBoolean(0.4) ? pickWords(random, 1) : [],
  );
  const businessType = random.getBoolean(0.3) ? random.pickItem(BUSINESS_TYPES) : undefined;
  const phones = repeat(random.getInteger(1, 3), () => {
    const { callingCode, areaCode, trunkPrefix } = random.pickItem(NUMBER_PLANS);
    const nationalNumber = areaCode + createDigits(random, 7);
    return [callingCode + nationalNumber, trunkPrefix + nationalNumber];
  });
  const listing = createListing({
    id: `${communityId}-${String(index).padStart(3, '0')}`,
    kind: businessType ? 'business' : 'residential',
    displayName: nameWords.join(', '),
    hebrewName: hebrewNameWords[0],
    street: street.join(),
    city: city.join(),
    postal: postal[0],
    keywords: keyword,
    businessType,
    numbers: phones.map(([digits]) => `+${digits}`),
  });
  const otherWords = [street, city, postal, keyword, businessType?.split(' ') ?? []].flat();
  return {
    listing,
    communityId,
    sortKey: nameWords.map((word) => WORDS[word][0]).join(' '),
    nameWords: getSearchableForms([...nameWords, ...hebrewNameWords]),
    otherWords: getSearchableForms(otherWords),
    phoneForms: phones.flat(),
  };
}

function pickPhoneFragment(random, entries) {
  const form = random.pickItem(random.pickItem(entries).phoneForms);
  const start = random.getInteger(0, form.length - 1);
  return form.slice(start, random.getInteger(start + 1, form.length));
}

function pickPrefix(random) {
  const word = random.pickItem(getSearchableForms(pickWords(random, 1)));
  return word.slice(0, random.getInteger(1, word.length));
}

/** Returns the token as it is typed, and its words. */
function createToken(random, entries) {
  const [writtenWord] = pickWords(random, 1);
  const words = random.pickItem([
    [pickPrefix(random)],
    [pickPrefix(random)],
    [pickPhoneFragment(random, entries)],
    [createDigits(random, random.getInteger(1, 7))],
    [createDigits(random, 2), createDigits(random, 3)],
  ]);
  return random.getBoolean(0.2)
    ? { text: writtenWord, words: WORDS[writtenWord][0].split(' ') }
    : { text: words.join('-').toUpperCase(), words };
}

function pickCommunityIds(random) {
  const ids = [...Object.keys(COMMUNITY_SIZES), 'not-installed'];
  return random.getBoolean(0.5) ? undefined : ids.filter(() => random.getBoolean(0.6));
}

function scanSearch(entries, tokens, { kind, businessType, communityIds }) {
  const hasPrefixes = (words, prefixes) =>
    prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  const hasDigits = (entry, words) =>
    /^\d{3,}$/.test(words.join('')) &&
    entry.phoneForms.some((form) => form.includes(words.join('')));
  const hasToken = (entry, { words }) =>
    hasPrefixes([...entry.nameWords, ...entry.otherWords], words) || hasDigits(entry, words);
  const queryWords = tokens.flatMap((token) => token.words);
  const matches = entries
    .filter(({ communityId }) => !communityIds || communityIds.includes(communityId))
    .filter(
      ({ listing }) =>
        listing.kind === kind && (!businessType || listing.businessType === businessType),
    )
    .filter(
      (entry) => tokens.every((token) => hasToken(entry, token)) || hasDigits(entry, queryWords),
    );
  const nameMatches = matches.filter((entry) => hasPrefixes(entry.nameWords, queryWords));
  return [...new Set([...nameMatches, ...matches])].slice(0, 200).map((entry) => entry.listing.id);
}

function scanDialPad(entries, { digits, communityIds }) {
  const selectedEntries = entries.filter((entry) => SELECTED_IDS.includes(entry.communityId));
  const candidates = [...new Set([...selectedEntries, ...entries])].filter(
    ({ communityId }) => !communityIds || communityIds.includes(communityId),
  );
  const numberMatches = candidates.filter((entry) =>
    entry.phoneForms.some((form) => form.includes(digits)),
  );
  const nameMatches = candidates.filter((entry) =>
    entry.nameWords.some((word) => toKeys(word).startsWith(digits)),
  );
  return [...new Set([...numberMatches, ...nameMatches])]
    .slice(0, 50)
    .map((entry) => entry.listing.id);
}

describe.each([1, 2])('seed %i', (seed) => {
  const { installListings, searchIds, listings, preferences } = createTestDirectory();
  const entries = [];

  beforeAll(async () => {
    const random = createRandom(seed);
    for (const [id, size] of Object.entries(COMMUNITY_SIZES)) {
      const communityEntries = repeat(size, (_, index) => createEntry(random, id, index));
      await installListings(communityEntries.map((entry) => entry.listing).reverse(), { id });
      entries.push(...communityEntries);
    }
    entries.sort((first, second) =>
      Buffer.from(first.sortKey).compare(Buffer.from(second.sortKey)),
    );
    await preferences.updatePreferences({ communities: SELECTED_IDS });
  });

  test('search returns the ids of a full scan, in order', async () => {
    const random = createRandom(seed);
    for (let index = 0; index < QUERY_COUNT; index++) {
      const tokens = repeat(random.getInteger(1, 3), () => createToken(random, entries));
      const kind = random.pickItem(['residential', 'residential', 'business']);
      const request = {
        text: tokens.map((token) => token.text).join(' '),
        kind,
        businessType:
          kind === 'business' ? random.pickItem([undefined, ...BUSINESS_TYPES]) : undefined,
        communityIds: pickCommunityIds(random),
      };

      const ids = await searchIds(request.text, request);

      expect({ request, ids }).toEqual({ request, ids: scanSearch(entries, tokens, request) });
    }
  });

  test('the dial pad returns the ids of a full scan, in order', async () => {
    const random = createRandom(seed);
    for (let index = 0; index < QUERY_COUNT; index++) {
      const digits = random.pickItem([
        pickPhoneFragment(random, entries),
        createDigits(random, random.getInteger(5, 12)),
        toKeys(pickPrefix(random)).replace(/\D/g, '0'),
      ]);
      const request = { digits, communityIds: pickCommunityIds(random) };

      const ids = (await listings.findDialPadMatches(request)).map((match) => match.listing.id);

      expect({ request, ids }).toEqual({ request, ids: scanDialPad(entries, request) });
    }
  });
});
