import { startNumberServices } from '@/dev/testing/number-sources';
import { createListing } from '@/dev/testing/test-directory';

test.each([
  ['US', 'Hatzalah'],
  ['IL', undefined],
])('a short code of Monsey that is dialled in %s is named %s', async (region, expectedName) => {
  const listings = [createListing({ id: 'Hatzalah', numbers: ['1221'] })];
  const { services } = await startNumberServices({ listings });
  const [listing] = await services.listings.getListingsByIds(['Hatzalah']);
  services.regions.store.setState({ deviceRegions: [region] });

  const { callee } = services.callRequests.createRequest('1221', listing);

  expect(callee?.name).toBe(expectedName);
});
