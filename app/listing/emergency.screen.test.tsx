import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

async function openEmergency(options?) {
  const { phone } = await renderApp(options);
  await pressControl(/^Emergency/);
  return phone.telecom;
}

afterEach(() => jest.restoreAllMocks());

test('lists the organisations under their community', async () => {
  await openEmergency();

  await screen.findByRole('heading', { name: 'Monsey' });
  expect(screen.getByText('Safety Patrol')).toBeOnTheScreen();
});

test('calls a volunteer organisation', async () => {
  const telecom = await openEmergency();

  await pressControl('Call Volunteer Ambulance');

  expect(telecom.store.getState().requests).toEqual([{ type: 'call', value: '+18455550100' }]);
});

test('leaves out a community that is installed but not selected', async () => {
  await openEmergency({ preferences: { communities: ['lakewood'], searchAllCommunities: true } });

  expect(await screen.findByText(/list no volunteer organisations/)).toBeOnTheScreen();
});

test.each([
  [['US'], 'Emergency services 911'],
  [['IL', 'US'], 'Ambulance 101'],
  [['HU'], 'Emergency services 112'],
])('in %j the public number is %s', async (parsingRegions, name) => {
  await openEmergency({ prepare: ({ phone }) => phone.telecom.store.setState({ parsingRegions }) });

  expect(await screen.findByRole('button', { name: `Call ${name}` })).toBeOnTheScreen();
});

test('the Call key calls the public number of the focused row', async () => {
  const telecom = await openEmergency();
  fireEvent(await screen.findByText('911'), 'focus');

  await act(async () => telecom.pressHardwareKey('call'));

  expect(telecom.listRequests('call')).toEqual(['911']);
});

test('hands the call to the system dialer before onboarding ends', async () => {
  const telecom = await openEmergency({ isFreshInstall: true });

  await pressControl('Call Emergency services 911');

  expect(telecom.store.getState().requests).toEqual([{ type: 'externalDialer', value: '911' }]);
});

test.each([
  ['the dialer role', ({ phone }) => phone.telecom.setRole('notHeld')],
  [
    'the Phone permission',
    ({ phone }) => phone.runtimePermissions.store.setState({ phone: 'denied' }),
  ],
])('without %s, says that a call needs a second press', async (_description, prepare) => {
  await openEmergency({ prepare });

  expect(await screen.findByText(/Press Call there/)).toBeOnTheScreen();
});

test('links to the dial pad before onboarding ends', async () => {
  await openEmergency({ isFreshInstall: true });

  await pressControl('Dial another number');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
});

test('calls the public number when the database fails', async () => {
  const { phone, services } = await renderApp();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.directory.database, 'runRead').mockRejectedValue(new Error('I/O error'));
  await pressControl('Emergency');
  await screen.findByText('Couldn’t load volunteer organisations');

  await pressControl('Call Emergency services 911');

  expect(phone.telecom.store.getState().requests).toEqual([{ type: 'call', value: '911' }]);
});
