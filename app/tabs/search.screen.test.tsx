import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { searchFor } from '@/dev/testing/search-actions';
import { createListings } from '@/dev/testing/test-directory';

const preferences = { communities: ['monsey', 'lakewood', 'antwerp'] };

function addContact({ phone }) {
  phone.addressBook.store.setState({ contacts: [buildContact('Chaya Rosen', '845 555 0118')] });
}

function failSearches(services) {
  jest.spyOn(console, 'warn').mockImplementation();
  return jest.spyOn(services.listings, 'searchListings').mockRejectedValue(new Error('I/O error'));
}

afterEach(() => jest.restoreAllMocks());

describe('idle', () => {
  test('calls an emergency organisation in one tap', async () => {
    const { phone } = await renderApp();
    await searchFor('');

    await pressControl('Call Volunteer Ambulance');

    await waitFor(() =>
      expect(phone.telecom.store.getState().requests).toEqual([
        { type: 'call', value: '+18455550100' },
      ]),
    );
  });

  test('a type tile lists the businesses of that type', async () => {
    await renderApp();
    await searchFor('');

    await pressControl('Bakery');

    expect(await screen.findByText('Golden Crust Bakery')).toBeOnTheScreen();
  });

  test('a type from the list of all types selects its chip', async () => {
    await renderApp();
    await searchFor('');
    await pressControl('All types');
    await screen.findByRole('heading', { name: 'Business types' });

    fireEvent.press(screen.getAllByText('Health').at(-1));

    expect(await screen.findByRole('checkbox', { name: 'Health' })).toBeChecked();
  });

  test('a list of hundreds of types does not mount its last rows at once', async () => {
    const listings = createListings('Type', 300).map((listing) => ({
      ...listing,
      kind: 'business',
      businessType: listing.id,
    }));
    await renderApp({ prepare: ({ backend }) => backend.publishVersion('monsey', listings) });
    await searchFor('');

    await pressControl('All types');

    expect(await screen.findByRole('button', { name: /Type 0015/ })).toBeOnTheScreen();
    expect(screen.queryByText('Type 0299')).toBeNull();
  });

  test('returns when the field is cleared', async () => {
    await renderApp();
    await searchFor('rosen');
    await screen.findByText('Dovid Rosenfeld');

    await pressControl('Clear');

    expect(await screen.findByText('Browse by type')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('are grouped as contacts, directory and similar names', async () => {
    await renderApp({ preferences, prepare: addContact });

    await searchFor('rosen');

    await screen.findByText('Mendel Rozen');
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Search',
      'Contacts',
      'Directory',
      'Similar names',
    ]);
  });

  test('do not wait for similar names', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.listings, 'findSimilarListings').mockReturnValue(new Promise(() => {}));

    await searchFor('rosen');

    expect(await screen.findByText('Dovid Rosenfeld')).toBeOnTheScreen();
  });

  test('drop the similar names of the previous text', async () => {
    const { services } = await renderApp({ preferences });
    await searchFor('rosen');
    await screen.findByText('Mendel Rozen');
    jest.spyOn(services.listings, 'findSimilarListings').mockReturnValue(new Promise(() => {}));

    await searchFor('gelbman');

    await screen.findByText('Shaindy Gelbman');
    expect(screen.queryByText('Mendel Rozen')).toBeNull();
  });

  test('are not searched for each key of fast typing', async () => {
    const { services } = await renderApp();
    const findExactMatches = jest.spyOn(services.search, 'findExactMatches');
    await searchFor('');
    const field = screen.getByRole('searchbox');

    jest.useFakeTimers();
    ['g', 'ge', 'gel', 'gelb'].forEach((text) => fireEvent.changeText(field, text));
    await act(() => jest.advanceTimersByTimeAsync(500));
    jest.useRealTimers();

    expect(findExactMatches.mock.calls.map(([{ text }]) => text)).toEqual(['g', 'gelb']);
  });

  test('say when the limit is reached', async () => {
    const listings = Array.from({ length: 201 }, (_, index) => ({
      ...FEATURED_LISTINGS.dovidRosenfeld,
      id: `rosenfeld-${index}`,
      updatedVersion: 1,
    }));
    await renderApp({ prepare: ({ backend }) => backend.publishVersion('monsey', listings) });

    await searchFor('rosen');

    expect(await screen.findByText(/Showing the first 200 results/)).toBeOnTheScreen();
  });

  test('say when only the first contacts are shown', async () => {
    const contacts = Array.from({ length: 201 }, (_, index) =>
      buildContact(`Zilber ${index}`, '845 555 0118'),
    );
    await renderApp({ prepare: ({ phone }) => phone.addressBook.store.setState({ contacts }) });

    await searchFor('zilber');

    expect(await screen.findByText('First 200')).toBeOnTheScreen();
  });

  test('name the text that matched nothing', async () => {
    await renderApp();

    await searchFor('qqqxx');

    expect(await screen.findByText(/Nothing matches “qqqxx”/)).toBeOnTheScreen();
  });

  test('offer the other side of the toggle when only that side matches', async () => {
    await renderApp();
    await searchFor('rugelach');

    await pressControl('Show businesses');

    expect(await screen.findByText('Golden Crust Bakery')).toBeOnTheScreen();
  });
});

describe('the community filter', () => {
  test('limits the results to one community', async () => {
    await renderApp({ preferences });
    await searchFor('rosen');
    await screen.findByText('3 results');

    await pressControl(/^Community filter/);
    await pressControl('Lakewood', 'radio');

    await screen.findByText('1 result');
    expect(screen.getByText('Avrohom Rosenblatt')).toBeOnTheScreen();
  });

  test('set to all names the communities that need a download', async () => {
    await renderApp({ preferences });
    await searchFor('rosen');

    await pressControl(/^Community filter/);
    await pressControl(/All communities/, 'radio');

    expect(await screen.findByText(/Download needed/)).toBeOnTheScreen();
  });
});

test('says that a download is needed instead of "No results"', async () => {
  const { phone, services } = await renderApp();
  await searchFor('rosen');

  act(() => phone.network.setConnection('none'));
  await act(() => services.directory.removeCommunity('monsey'));

  await screen.findByText('No directory yet');
  expect(screen.getByText(/Download needed/)).toBeOnTheScreen();
});

test('the hint about denied contacts asks for the permission', async () => {
  await renderApp({
    prepare(app) {
      addContact(app);
      app.phone.runtimePermissions.store.setState({ contacts: 'denied' });
    },
  });
  await searchFor('rosen');
  await screen.findByText('Dovid Rosenfeld');

  await pressControl('Allow contacts');

  expect(await screen.findByText('Chaya Rosen')).toBeOnTheScreen();
});

describe('when the directory cannot be read', () => {
  test('contacts are still found', async () => {
    const { services } = await renderApp({ prepare: addContact });
    failSearches(services);

    await searchFor('rosen');

    await screen.findByText('Couldn’t search the directory');
    expect(await screen.findByText('Chaya Rosen')).toBeOnTheScreen();
  });

  test('Retry searches again', async () => {
    const { services } = await renderApp();
    const searchListings = failSearches(services);
    await searchFor('rosen');
    await screen.findByText('Couldn’t search the directory');
    searchListings.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByText('Dovid Rosenfeld')).toBeOnTheScreen();
  });
});
