import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { openResult } from '@/dev/testing/search-actions';

async function openBakery(preparePhone?) {
  const app = await renderApp({ prepare: ({ phone }) => preparePhone?.(phone) });
  await openResult('Golden Crust Bakery', 'Business');
  return app;
}

async function openContact(contact) {
  const app = await renderApp({
    prepare: ({ phone }) => phone.addressBook.store.setState({ contacts: [contact] }),
  });
  await openResult(contact.name);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('actions', () => {
  test('Call dials the primary number', async () => {
    const { phone } = await openBakery();

    await pressControl('Call');

    expect(phone.telecom.store.getState().requests).toEqual([
      { type: 'call', value: '+18455550126' },
    ]);
  });

  test('a phone row dials its number and extension', async () => {
    const { phone } = await renderApp();
    await openResult('Dr. Yosef Brandler', 'Business');

    await pressControl(/ext\. 2104/);

    expect(phone.telecom.store.getState().requests).toEqual([
      { type: 'call', value: '+18455550186,2104' },
    ]);
  });

  test.each([
    ['Message', { type: 'message', dialString: '+18455550127' }],
    ['Map', { type: 'url', url: expect.stringMatching(/^geo:41\.1132,-74\.0671/) }],
    ['E-mail', { type: 'email', address: 'orders@goldencrust.example' }],
    ['Website', { type: 'url', url: 'https://goldencrust.example' }],
    ['Share', { type: 'share', text: expect.stringContaining('214 Juniper Avenue') }],
  ])('%s opens another app', async (label, expectedRequest) => {
    const { phone } = await openBakery();

    fireEvent.press(screen.getByLabelText(label));

    await waitFor(() =>
      expect(phone.externalApps.store.getState().requests).toMatchObject([expectedRequest]),
    );
  });

  test('a missing app gets a toast', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await openBakery((phone) => phone.externalApps.store.setState({ areAppsInstalled: false }));

    await pressControl('Map');

    expect(await screen.findByRole('alert')).toHaveTextContent('No map app is installed');
  });

  test('an action without data is left out', async () => {
    await renderApp();

    await openResult('Dovid Rosenfeld');

    expect(screen.queryByLabelText('E-mail')).toBeNull();
  });

  test('a website that is not http or https does not open', async () => {
    const { phone } = await openContact(
      buildContact('Avi Stern', '845 555 0118', { websites: ['ftp://files.example'] }),
    );

    await pressControl(/files\.example/);

    expect(phone.externalApps.store.getState().requests).toEqual([]);
  });

  test('a long press copies a value', async () => {
    const { phone } = await openBakery();

    fireEvent(screen.getByText('214 Juniper Avenue'), 'longPress');

    await screen.findByText('Copied');
    expect(await phone.clipboard.getText()).toBe('214 Juniper Avenue, Monsey 10952');
  });

  test('blocking covers every number', async () => {
    const { phone } = await openBakery();

    await pressControl('Block these numbers');

    await screen.findByText('Blocked');
    expect(phone.telecom.store.getState().blockedNumbers).toHaveLength(3);
  });

  test('an emergency organisation cannot be blocked', async () => {
    await renderApp();

    await openResult('Volunteer Roadside Help', 'Business');

    expect(screen.queryByLabelText('Block this number')).toBeNull();
  });

  test('unblocking releases every number', async () => {
    const { phone } = await openBakery();
    await pressControl('Block these numbers');

    await pressControl('Unblock these numbers');

    await waitFor(() => expect(phone.telecom.store.getState().blockedNumbers).toEqual([]));
  });
});

describe('favourites', () => {
  test('a starred listing appears on the idle search screen', async () => {
    await openBakery();

    await pressControl('Add to favourites');
    await pressControl('Back');
    await pressControl('Clear');

    expect(await screen.findByText('Golden Crust')).toBeOnTheScreen();
  });

  test('a second press removes the favourite', async () => {
    const { services } = await openBakery();
    await pressControl('Add to favourites');

    await pressControl('Remove from favourites');

    await waitFor(() => expect(services.favourites.store.getState().listingIds).toEqual([]));
  });
});

describe('export', () => {
  const savedContact = buildContact('Bakery', '(845) 555-0126');
  const saveContact = (phone) => phone.addressBook.store.setState({ contacts: [savedContact] });

  test('confirms a new contact', async () => {
    await openBakery();

    await pressControl('Export to contacts');

    expect(await screen.findByRole('alert')).toHaveTextContent('Saved to your contacts');
  });

  test('says what a merge would add', async () => {
    await openBakery(saveContact);

    await pressControl('Export to contacts');

    expect(await screen.findByText('2 phone numbers')).toBeOnTheScreen();
  });

  test('Merge adds to the existing contact', async () => {
    const { phone } = await openBakery(saveContact);
    await pressControl('Export to contacts');

    await pressControl('Merge');

    await screen.findByText('Details added to Bakery');
    expect(phone.addressBook.store.getState().contacts[0].phones).toHaveLength(3);
  });

  test('Cancel changes nothing', async () => {
    const { phone } = await openBakery(saveContact);
    await pressControl('Export to contacts');

    await pressControl('Cancel');

    expect(phone.addressBook.store.getState().contacts).toEqual([savedContact]);
  });

  test('a second export says that nothing is missing', async () => {
    await openBakery();
    await pressControl('Export to contacts');
    await screen.findByText('Saved to your contacts');

    await pressControl('Export to contacts');

    expect(await screen.findByText(/already has everything/)).toBeOnTheScreen();
  });

  test('offers the settings when the permission is blocked', async () => {
    const { phone } = await openBakery(({ runtimePermissions }) =>
      runtimePermissions.store.setState({ contacts: 'blocked' }),
    );
    await pressControl('Export to contacts');

    await pressControl('Open Settings');

    expect(phone.telecom.store.getState().requests).toMatchObject([{ type: 'settings' }]);
  });
});

test('shows the calls with any of the numbers', async () => {
  await openBakery((phone) =>
    phone.telecom.setCallHistory([
      { number: '8455550127', type: 'outgoing', minutesAgo: 5, durationSec: 38 },
    ]),
  );

  expect(await screen.findByText(/38 s/)).toBeOnTheScreen();
});

test('links to a listing at the same number', async () => {
  await openContact(buildContact('Cousin Miriam', '(845) 555-0147'));
  await screen.findByText('Also listed at this number');

  await pressControl(/Shloime & Miriam Adler/);

  expect(await screen.findByRole('heading', { name: 'Shloime & Miriam Adler' })).toBeOnTheScreen();
});

test('says when the listing has been removed', async () => {
  const { services } = await openBakery();

  await act(() => services.directory.removeCommunity('monsey'));

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('says when the contact has been deleted', async () => {
  const { phone } = await openContact(buildContact('Avi Stern', '845 555 0118'));

  phone.addressBook.store.setState({ contacts: [] });

  expect(await screen.findByText('Contact not found')).toBeOnTheScreen();
});

test('Retry opens a listing that could not be read', async () => {
  const { services } = await openContact(buildContact('Cousin Miriam', '(845) 555-0147'));
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.listings, 'getListingsByIds').mockRejectedValueOnce(new Error('I/O error'));
  await pressControl(/Shloime & Miriam Adler/);

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: 'Shloime & Miriam Adler' })).toBeOnTheScreen();
});
