import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { startNumberServices, UNAVAILABLE_SQLITE } from '@/dev/testing/number-sources';
import { getCallerName } from '@/utils/caller-name';

const contacts = [buildContact('Miriam Adler', '(845) 555-0147')];

async function resolveNames({ callerId }, numbers) {
  const callers = await callerId.resolveNumbers(numbers.map((number) => ({ number })));
  return callers.map((caller) => caller && getCallerName(caller, 'en'));
}

afterEach(() => jest.restoreAllMocks());

test('answers each number of a batch in order', async () => {
  const { services } = await startNumberServices();

  const names = await resolveNames(services, ['+19175550149', null, '845-555-0142']);

  expect(names).toEqual([null, null, 'Dovid Rosenfeld']);
});

test('prefers a contact by default', async () => {
  const { services } = await startNumberServices({ contacts });

  expect(await resolveNames(services, ['+18455550147'])).toEqual(['Miriam Adler']);
});

test('prefers a listing if the user chose that order', async () => {
  const preferences = { callerIdOrder: 'listingFirst' };
  const { services } = await startNumberServices({ contacts, preferences });

  expect(await resolveNames(services, ['+18455550147'])).toEqual(['Shloime & Miriam Adler']);
});

test('does not give a Los Angeles caller the name of an Antwerp listing', async () => {
  const { services } = await startNumberServices({ preferences: { communities: ['antwerp'] } });

  const names = await resolveNames(services, ['+13235550129', '3235550129', '+3235550129']);

  expect(names).toEqual([null, null, 'Mendel Rozen']);
});

test('reads the directory once for a batch', async () => {
  const { services } = await startNumberServices();
  const findListings = jest.spyOn(services.listings, 'findListingsByNumbers');

  await resolveNames(services, ['+18455550142', '+18455550147', '+18455550156']);

  expect(findListings).toHaveBeenCalledTimes(1);
});

test('still finds contacts when the database fails to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const dependencies = { sqlite: UNAVAILABLE_SQLITE };
  const { services } = await startNumberServices({ contacts, dependencies });

  const names = await resolveNames(services, ['+18455550147', '+18455550142']);

  expect(names).toEqual(['Miriam Adler', null]);
});

test.each([
  ['a community is removed', (services) => services.directory.removeCommunity('monsey')],
  ['the contacts reload', (services) => services.contacts.reloadContacts()],
  [
    'the source order changes',
    (services) => services.preferences.updatePreferences({ callerIdOrder: 'listingFirst' }),
  ],
])('changes its revision when %s', async (_, applyChange) => {
  const { services } = await startNumberServices();
  const { revision } = services.callerId.store.getState();

  await applyChange(services);

  expect(services.callerId.store.getState().revision).toBeGreaterThan(revision);
});
