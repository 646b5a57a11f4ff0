import { startNumberServices } from '@/dev/testing/number-sources';

test("reads a national number in an installed community's country", async () => {
  const { services } = await startNumberServices({ preferences: { communities: ['jerusalem'] } });

  expect(services.regions.getMatchNumbers('02-555-0134')).toEqual(['+97225550134']);
});

test('tries the region of a logged call first', async () => {
  const { services } = await startNumberServices();

  expect(services.regions.getMatchNumbers('020 7946 0116', 'GB')).toEqual(['+442079460116']);
});

test('follows the network country after a return to the foreground', async () => {
  const { phone, services } = await startNumberServices();
  expect(services.regions.getMatchNumbers('1221')).toEqual(['US:1221']);

  phone.telecom.store.setState({ parsingRegions: ['IL', 'US'] });
  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);
  await new Promise((resolve) => services.regions.store.subscribe(resolve));

  expect(services.regions.getMatchNumbers('1221')).toEqual(['IL:1221']);
});
