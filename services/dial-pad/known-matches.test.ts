import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { startNumberServices } from '@/dev/testing/number-sources';
import { createListing } from '@/dev/testing/test-directory';

const MANY_LISTINGS = Array.from({ length: 60 }, (_, index) =>
  createListing({ id: `Listing ${index}`, numbers: [`+1845767${1000 + index}`] }),
);

/** The results for `searchNumber` before and after the directory answers. */
async function findResults(options, previousNumber, searchNumber, communityIds) {
  const { dialPadSearch } = (await startNumberServices(options)).services;
  const previousResult = await dialPadSearch.findMatches(previousNumber, communityIds);
  return {
    knownResult: dialPadSearch.findKnownMatches(searchNumber, previousResult),
    finalResult: await dialPadSearch.findMatches(searchNumber, communityIds),
  };
}

test.each([
  ['a number', '501', '50142'],
  ['a name', '36', '3684'],
  ['a Hebrew name', '72', '7264'],
])('the known matches of %s that grows are already the final ones', async (_, previous, next) => {
  const { knownResult, finalResult } = await findResults({}, previous, next);

  expect(knownResult.matches).not.toEqual([]);
  expect(knownResult).toEqual(finalResult);
});

test('the directory is pending after a result that its limit cut', async () => {
  const { knownResult } = await findResults({ listings: MANY_LISTINGS }, '767', '7671');

  expect(knownResult.directoryStatus).toBe('pending');
});

test('the directory is pending after a backspace', async () => {
  const { knownResult } = await findResults({}, '50142', '5014');

  expect(knownResult.directoryStatus).toBe('pending');
});

test('another number keeps no row of the previous one', async () => {
  const contacts = [buildContact('Chaya Rosen', '845-555-0118')];

  const { knownResult } = await findResults({ contacts }, '0142', '0118');

  expect(knownResult.matches.map(({ number }) => number)).toEqual(['845-555-0118']);
});

test('a recent number keeps the name of a listing outside the searched communities', async () => {
  const options = {
    preferences: { communities: ['monsey', 'antwerp'] },
    calls: [{ number: '+18455550142', type: 'incoming', minutesAgo: 5 }],
  };

  const { knownResult } = await findResults(options, '014', '0142', ['antwerp']);

  expect(knownResult.matches[0].caller.listing.displayName).toBe('Dovid Rosenfeld');
});
