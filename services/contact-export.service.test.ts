import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { createTestApp } from '@/dev/testing/test-app';

import { startServices } from './start-services';

const bakery = FEATURED_LISTINGS.goldenCrustBakery;

let stopServices;
afterEach(() => {
  stopServices();
  jest.restoreAllMocks();
});

async function startApp({ contacts = [], permissions = {}, canReadContacts = true } = {}) {
  const { phone, services } = await createTestApp();
  phone.addressBook.store.setState({ contacts });
  phone.runtimePermissions.store.setState(permissions);
  if (!canReadContacts) {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.addressBook, 'listContacts').mockRejectedValue(new Error('provider failed'));
  }
  stopServices = startServices(services);
  await services.contacts.waitUntilLoaded();
  return {
    ...services.contactExport,
    getContacts: () => phone.addressBook.store.getState().contacts,
  };
}

test('creates a contact with the name, phones, e-mail, address and website', async () => {
  const { exportListing, getContacts } = await startApp();

  await exportListing(bakery);

  expect(getContacts()).toMatchObject([
    {
      name: 'Golden Crust Bakery',
      phones: [
        { number: '+18455550126', label: 'work' },
        { number: '+18455550127', label: 'mobile' },
        { number: '+18455550128', label: 'fax' },
      ],
      emails: ['orders@goldencrust.example'],
      addresses: [{ street: '214 Juniper Avenue', city: 'Monsey', postal: '10952' }],
      websites: ['https://goldencrust.example'],
    },
  ]);
});

test.each(['(845) 555-0126', '1 845 555 0126', '+1-845-555-0126', '845.555.0126 x4'])(
  'finds the primary number saved as %s',
  async (number) => {
    const { exportListing } = await startApp({ contacts: [buildContact('Bakery', number)] });

    expect(await exportListing(bakery)).toMatchObject({
      conflict: { contact: { name: 'Bakery' } },
    });
  },
);

test('a contact with only a secondary number is no conflict', async () => {
  const { exportListing } = await startApp({ contacts: [buildContact('Baker', '845 555 0127')] });

  expect(await exportListing(bakery)).toEqual({ type: 'created' });
});

test('two exports at once create one contact', async () => {
  const { exportListing, getContacts } = await startApp();

  await Promise.all([exportListing(bakery), exportListing(bakery)]);

  expect(getContacts()).toHaveLength(1);
});

test('a merge adds what is missing and replaces nothing', async () => {
  const contact = buildContact('Bakery', '(845) 555-0126', { emails: ['owner@example.com'] });
  const { mergeListing, getContacts } = await startApp({ contacts: [contact] });

  await mergeListing(bakery, contact.id);

  expect(getContacts()).toMatchObject([
    {
      name: 'Bakery',
      phones: [
        { number: '(845) 555-0126' },
        { number: '+18455550127' },
        { number: '+18455550128' },
      ],
      emails: ['owner@example.com', 'orders@goldencrust.example'],
    },
  ]);
});

test('a repeated merge adds nothing', async () => {
  const contact = buildContact('Bakery', '(845) 555-0126');
  const { mergeListing, getContacts } = await startApp({ contacts: [contact] });
  await mergeListing(bakery, contact.id);
  const mergedContacts = getContacts();

  await mergeListing(bakery, contact.id);

  expect(getContacts()).toEqual(mergedContacts);
});

test('a merge into a deleted contact rejects', async () => {
  const { mergeListing } = await startApp();

  await expect(mergeListing(bakery, 'deleted')).rejects.toThrow('contactId deleted');
});

test('finds a conflict right after the permission is granted', async () => {
  const { exportListing } = await startApp({
    contacts: [buildContact('Bakery', '845 555 0126')],
    permissions: { contacts: 'denied', dialogAnswer: 'allowed' },
  });

  expect(await exportListing(bakery)).toMatchObject({ type: 'conflict' });
});

test('reports a refused permission', async () => {
  const { exportListing } = await startApp({
    permissions: { contacts: 'denied', dialogAnswer: 'denied' },
  });

  expect(await exportListing(bakery)).toEqual({ type: 'denied' });
});

test('rejects instead of risking a duplicate when the contacts cannot be read', async () => {
  const { exportListing } = await startApp({ canReadContacts: false });

  await expect(exportListing(bakery)).rejects.toThrow('received failed');
});

test('creates a contact although another extension of the number is saved', async () => {
  const { exportListing } = await startApp({
    contacts: [buildContact('Reception', '+18455550185,1')],
  });
  const phones = [{ e164: '+18455550185', extension: '2', label: 'work', isPrimary: true }];

  expect(await exportListing({ ...bakery, phones })).toEqual({ type: 'created' });
});

test('finds the saved extension among others of the same number', async () => {
  const { exportListing } = await startApp({
    contacts: [buildContact('Accounts', '+18455550185,1'), buildContact('Shop', '+18455550185,2')],
  });
  const phones = [{ e164: '+18455550185', extension: '2', label: 'work', isPrimary: true }];

  expect(await exportListing({ ...bakery, phones })).toMatchObject({
    conflict: { contact: { name: 'Shop' } },
  });
});
