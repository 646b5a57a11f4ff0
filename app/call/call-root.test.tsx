import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { createFakePhone, grantFullAccess } from '@/dev/stand-ins/fake-phone';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';
import { PREFERENCES_KEY } from '@/services/preferences.service';

import { CallRoot } from './call-root';

/** No service and no database exists, and the call rings before the root mounts. */
async function startProcessForCall({ preferencesJson = '{}', failingMethods = [] } = {}) {
  const phone = createFakePhone();
  grantFullAccess(phone);
  phone.telecom.store.setState({ failingMethods });
  phone.telecom.ring('+19175550149');
  const keyValueStorage = createMemoryStorage({ [PREFERENCES_KEY]: preferencesJson });
  render(<CallRoot dependencies={{ ...phone, keyValueStorage }} />);
  await runAndSettle(() => undefined);
  return phone.telecom;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('uses the saved language', async () => {
  await startProcessForCall({ preferencesJson: '{"language":"he"}' });

  expect(screen.getByRole('button', { name: 'מענה' })).toBeVisible();
});

test('replaces the native call screen once it has rendered', async () => {
  const telecom = await startProcessForCall();

  expect(telecom.store.getState().isCallScreenReady).toBe(true);
});

test('leaves the native call screen in place if the calls cannot be read', async () => {
  const telecom = await startProcessForCall({ failingMethods: ['getTelecomState'] });

  expect(telecom.store.getState().isCallScreenReady).toBe(false);
});

test.each([
  ['the preferences are corrupt', { preferencesJson: '{"lang' }],
  ['the regions cannot be read', { failingMethods: ['getParsingRegions'] }],
])('shows the call if %s', async (_fault, options) => {
  await startProcessForCall(options);

  expect(screen.getByRole('button', { name: 'Answer' })).toBeVisible();
});

describe('after a rendering error', () => {
  let renderGradient;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    renderGradient = jest.spyOn(LinearGradient.prototype, 'render').mockImplementation(() => {
      throw new Error('the native view is missing');
    });
  });

  test('a call can be answered', async () => {
    const telecom = await startProcessForCall();

    await pressControl('Answer');

    expect(telecom.store.getState().calls).toMatchObject([{ state: 'active' }]);
  });

  test('a call can be ended', async () => {
    const telecom = await startProcessForCall();
    await pressControl('Answer');

    await pressControl('End');

    expect(telecom.store.getState().calls).toEqual([]);
  });

  test('a held call can be resumed', async () => {
    const telecom = await startProcessForCall();
    await pressControl('Answer');
    await runAndSettle(() => telecom.setCallHeld(telecom.store.getState().calls[0].id, true));

    await pressControl('Resume');

    expect(telecom.store.getState().calls).toMatchObject([{ state: 'active' }]);
  });

  test('the title omits the digits after a pause', async () => {
    const telecom = await startProcessForCall();
    await pressControl('Decline');

    await runAndSettle(() => telecom.placeCall('+17185550164,4321'));

    expect(screen.getByRole('heading')).toHaveTextContent('\u2066(718) 555-0164\u2069');
  });

  test('the full screen can be tried again', async () => {
    await startProcessForCall();
    renderGradient.mockRestore();

    await pressControl('Show all controls');

    expect(screen.getByRole('button', { name: 'Reply by message' })).toBeVisible();
  });
});
