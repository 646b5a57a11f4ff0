import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { createTestApp } from '@/dev/testing/test-app';

import { startServices } from './start-services';

const REQUEST = { text: 'rosen', kind: 'residential', communityIds: ['monsey'] };

let stopServices;
afterEach(() => stopServices());

/** Replaces Monsey's listings if `listingCounts`, by name, is given. */
async function createSearch({ contactCount = 0, listingCounts } = {}) {
  const { phone, backend, services } = await createTestApp({
    preferences: { communities: ['monsey', 'lakewood'] },
  });
  const contacts = Array.from({ length: contactCount }, (_, index) =>
    buildContact(`Rosen ${index}`, '845 555 0118'),
  );
  phone.addressBook.store.setState({ contacts });
  if (listingCounts) {
    const listings = Object.entries(listingCounts).flatMap(([name, length]) =>
      Array.from({ length }, (_, index) => ({
        ...FEATURED_LISTINGS.shaindyGelbman,
        id: `${name}-${index}`,
        displayName: name,
        updatedVersion: 1,
      })),
    );
    backend.publishVersion('monsey', listings);
  }
  await services.updates.runScheduledUpdate();
  stopServices = startServices(services);
  await services.contacts.waitUntilLoaded();
  return services.search;
}

async function findFurtherMatches(search, changes) {
  const request = { ...REQUEST, ...changes };
  return search.findFurtherMatches(request, await search.findExactMatches(request));
}

test.each([
  [1, 199, { contacts: 1, listings: 199, isLimitReached: false }],
  [1, 200, { contacts: 1, listings: 199, isLimitReached: true }],
  [300, 10, { contacts: 190, listings: 10, isLimitReached: true }],
  [300, 300, { contacts: 50, listings: 150, isLimitReached: true }],
])(
  '%i contacts and %i listings share 200 results',
  async (contactCount, listingCount, expected) => {
    const search = await createSearch({ contactCount, listingCounts: { Rosen: listingCount } });

    const { contacts, listings, isLimitReached } = await search.findExactMatches(REQUEST);

    expect({ contacts: contacts.length, listings: listings.length, isLimitReached }).toEqual(
      expected,
    );
  },
);

test('similar names fill only what contacts and listings leave of the limit', async () => {
  const search = await createSearch({ contactCount: 20, listingCounts: { Rosen: 150, Rozen: 40 } });

  const { similar } = await findFurtherMatches(search);

  expect([similar.listings.length, similar.isLimitReached]).toEqual([30, true]);
});

test('a business type excludes contacts', async () => {
  const search = await createSearch({ contactCount: 1 });

  const matches = await search.findExactMatches({
    ...REQUEST,
    kind: 'business',
    businessType: 'Bakery',
  });

  expect(matches.contacts).toEqual([]);
});

test.each([
  ['business', { text: 'rugelach' }],
  ['residential', { text: 'gelbman', kind: 'business' }],
  ['allTypes', { text: 'rugelach', kind: 'business', businessType: 'Health' }],
  ['allCommunities', { text: 'rosenblatt' }],
])('suggests the filter %s for %j', async (type, changes) => {
  const { suggestion } = await findFurtherMatches(await createSearch(), changes);

  expect(suggestion).toEqual({ type, resultCount: 1 });
});

test('suggests nothing when the search found listings', async () => {
  const { suggestion } = await findFurtherMatches(await createSearch(), { text: 'juniper' });

  expect(suggestion).toBeNull();
});
