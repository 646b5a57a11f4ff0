import { getTotalProgress, groupByRegion } from './community-entries';

const ENTRIES = [
  { name: 'Antwerp', community: { region: 'Europe', countryCode: 'BE' } },
  { name: 'Monsey', community: { region: 'North America', countryCode: 'US' } },
  { name: 'Lakewood', community: { region: 'North America', countryCode: 'US' } },
];

test("puts the region of the phone's country first", () => {
  expect(groupByRegion(ENTRIES, 'BE')[0].region).toBe('Europe');
});

test("puts the largest region first if no community is in the phone's country", () => {
  expect(groupByRegion(ENTRIES, 'JP')[0].region).toBe('North America');
});

test('sorts a region by name', () => {
  expect(groupByRegion(ENTRIES, 'US')[0].entries.map(({ name }) => name)).toEqual([
    'Lakewood',
    'Monsey',
  ]);
});

test('counts the received bytes of installed and running downloads only', () => {
  const progress = getTotalProgress([
    { community: { sizeBytes: 100 }, status: { phase: 'installed' } },
    { community: { sizeBytes: 200 }, status: { phase: 'downloading', fraction: 0.25 } },
    { community: { sizeBytes: 400 }, status: { phase: 'failed', failure: 'timeout' } },
  ]);

  expect(progress).toMatchObject({ receivedBytes: 150, totalBytes: 700 });
});

test('is not complete while a downloaded file is still being installed', () => {
  const { fraction } = getTotalProgress([
    { community: { sizeBytes: 100 }, status: { phase: 'installing', fraction: 1 } },
  ]);

  expect(fraction).toBeLessThan(1);
});
