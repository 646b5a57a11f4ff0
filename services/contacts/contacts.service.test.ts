import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { startNumberServices } from '@/dev/testing/number-sources';

const CHAYA = buildContact('Chaya Rosen', '(845) 555-0118');

function buildContacts(contactCount) {
  return Array.from({ length: contactCount }, (_, index) =>
    buildContact(`Contact ${index}`, `+1718${2_000_000 + index}`),
  );
}

async function setPermission({ phone, services }, status) {
  phone.runtimePermissions.store.setState({ contacts: status });
  await services.permissions.refreshStatuses();
}

afterEach(() => jest.restoreAllMocks());

test.each(['+18455550118', '1 845 555 0118', '*678455550118'])(
  'finds a contact by %s',
  async (number) => {
    const { services } = await startNumberServices({ contacts: [CHAYA] });

    expect(services.contacts.findByNumber(number)?.contact).toBe(CHAYA);
  },
);

test('does not find a contact by a number with the same ending', async () => {
  const { services } = await startNumberServices({ contacts: [CHAYA] });

  expect(services.contacts.findByNumber('+17185550118')).toBeNull();
});

test("prefers an exact number to one that is read in the caller's country", async () => {
  const contacts = [
    buildContact('National', '052-555-0110'),
    buildContact('International', '+972 52-555-0110'),
  ];
  const { services } = await startNumberServices({ contacts });

  expect(services.contacts.findByNumber('+972525550110')?.contact.name).toBe('International');
});

test.each(['ros cha', '555-0118'])('searches contacts for %j', async (text) => {
  const { services } = await startNumberServices({ contacts: [CHAYA, ...buildContacts(3)] });

  expect(services.contacts.searchContacts(text, 10)).toEqual([CHAYA]);
});

test('loads every page of a large address book', async () => {
  const { services } = await startNumberServices({ contacts: buildContacts(750) });

  expect(services.contacts.searchContacts('contact', 1000)).toHaveLength(750);
});

test('lets a timer run while it indexes', async () => {
  const { services } = await startNumberServices({ contacts: buildContacts(200) });
  const handleTimer = jest.fn();
  setTimeout(handleTimer, 0);

  await services.contacts.reloadContacts();

  expect(handleTimer).toHaveBeenCalled();
});

test('follows a change made in another app', async () => {
  const { phone, services } = await startNumberServices();

  phone.addressBook.store.setState({ contacts: [CHAYA] });
  await new Promise((resolve) => services.contacts.store.subscribe(resolve));

  expect(services.contacts.getContact(CHAYA.id)).toBe(CHAYA);
});

test('discards the contacts when the permission is revoked', async () => {
  const app = await startNumberServices({ contacts: [CHAYA] });

  await setPermission(app, 'denied');

  expect(app.services.contacts.findByNumber('+18455550118')).toBeNull();
});

test('loads the contacts when the permission is granted later', async () => {
  const app = await startNumberServices({ contacts: [CHAYA] });
  await setPermission(app, 'denied');

  await setPermission(app, 'allowed');
  await app.services.contacts.waitUntilLoaded();

  expect(app.services.contacts.getContact(CHAYA.id)).toBe(CHAYA);
});

test('keeps the previous contacts when a reload fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { phone, services } = await startNumberServices({ contacts: [CHAYA] });
  phone.addressBook.listContacts = () => Promise.reject(new Error('the provider died'));

  await services.contacts.reloadContacts();

  expect(services.contacts.store.getState().status).toBe('failed');
  expect(services.contacts.getContact(CHAYA.id)).toBe(CHAYA);
});
