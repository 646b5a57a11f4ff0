import { act, renderHook } from '@testing-library/react-native';

import { useQuery } from './use-query';

function createLoad() {
  const controls = {};
  const load = () => new Promise((resolve, reject) => Object.assign(controls, { resolve, reject }));
  return {
    load,
    resolveLoad: (data) => act(async () => controls.resolve(data)),
    rejectLoad: () => act(async () => controls.reject(new Error('load failed'))),
  };
}

function renderQuery(initialLoad) {
  return renderHook(({ load }) => useQuery('load', load), { initialProps: { load: initialLoad } });
}

afterEach(() => jest.restoreAllMocks());

test('discards a response that arrives after that of a newer request', async () => {
  const [first, second] = [createLoad(), createLoad()];
  const { result, rerender } = renderQuery(first.load);
  rerender(second);

  await second.resolveLoad('new');
  await first.resolveLoad('stale');

  expect(result.current.data).toBe('new');
});

test('keeps the last result while the next one loads', async () => {
  const first = createLoad();
  const { result, rerender } = renderQuery(first.load);
  await first.resolveLoad('old');

  rerender(createLoad());

  expect(result.current).toMatchObject({ data: 'old', isLoading: true });
});

test('a null load clears the result', async () => {
  const first = createLoad();
  const { result, rerender } = renderQuery(first.load);
  await first.resolveLoad('old');

  rerender({ load: null });

  expect(result.current).toMatchObject({ data: null, isLoading: false });
});

test('a retry replaces a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { load, resolveLoad, rejectLoad } = createLoad();
  const { result } = renderQuery(load);
  await rejectLoad();

  act(() => result.current.retry());
  await resolveLoad('loaded');

  expect(result.current).toMatchObject({ data: 'loaded', hasFailed: false });
});
