import { startNumberServices, UNAVAILABLE_SQLITE } from '@/dev/testing/number-sources';

import { createRecentsList, RECENTS_PAGE_SIZE } from './recents-list';

const CALL_COUNT = 2.5 * RECENTS_PAGE_SIZE;

/** Every call has the same time, so only the ids order them. */
async function createList(dependencies) {
  const calls = Array(CALL_COUNT).fill({ number: '+18455550142', type: 'incoming', minutesAgo: 1 });
  const app = await startNumberServices({ calls, dependencies });
  const list = createRecentsList(app.services);
  await list.reloadPages();
  return { ...app, list, getCalls: () => list.store.getState().calls };
}

afterEach(() => jest.restoreAllMocks());

test('pages through the log without a gap or a repeat', async () => {
  const { list, phone, getCalls } = await createList();

  await list.loadNextPage();
  await list.loadNextPage();

  const expectedIds = phone.telecom.store.getState().callLog.map(({ id }) => id);
  expect(getCalls().map(({ id }) => id)).toEqual(expectedIds);
});

test('looks up the names of a page in one batch', async () => {
  const { list, services } = await createList();
  const findListings = jest.spyOn(services.listings, 'findListingsByNumbers');

  await list.loadNextPage();

  expect(findListings).toHaveBeenCalledTimes(1);
});

test('loads one page for simultaneous requests', async () => {
  const { list, getCalls } = await createList();

  await Promise.all([list.loadNextPage(), list.loadNextPage()]);

  expect(getCalls()).toHaveLength(2 * RECENTS_PAGE_SIZE);
});

test('a reload keeps the number of loaded calls', async () => {
  const { list, getCalls } = await createList();
  await list.loadNextPage();

  await list.reloadPages();

  expect(getCalls()).toHaveLength(2 * RECENTS_PAGE_SIZE);
});

test('a failed page keeps the loaded calls', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { list, phone, getCalls } = await createList();
  phone.telecom.store.setState({ failingMethods: ['queryCallLog'] });

  await list.loadNextPage();

  expect(list.store.getState().status).toBe('failed');
  expect(getCalls()).toHaveLength(RECENTS_PAGE_SIZE);
});

test('shows the filter that was selected last', async () => {
  const { list } = await createList();

  await Promise.all([
    list.selectFilter('incoming'),
    list.loadNextPage(),
    list.selectFilter('missed'),
  ]);

  expect(list.store.getState()).toMatchObject({ filter: 'missed', calls: [] });
});

test('a filter that fails to load does not keep the calls of the previous one', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { list, phone, getCalls } = await createList();
  phone.telecom.store.setState({ failingMethods: ['queryCallLog'] });

  await list.selectFilter('outgoing');

  expect(getCalls()).toEqual([]);
});

test('lists the calls when the database cannot be opened', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  const { getCalls } = await createList({ sqlite: UNAVAILABLE_SQLITE });

  expect(getCalls()).toHaveLength(RECENTS_PAGE_SIZE);
});

test('is loading again while it retries after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { list, phone } = await createList();
  phone.telecom.store.setState({ failingMethods: ['queryCallLog'] });
  await list.reloadPages();

  const retry = list.reloadPages();

  expect(list.store.getState().status).toBe('loading');
  await retry;
});
