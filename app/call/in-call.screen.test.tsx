import { screen } from '@testing-library/react-native';

import { renderCallRoot, runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';

const ROSENFELD = '+18455550142';
const BAKERY = '+18455550126';

async function dialNumber(dialString = ROSENFELD, simCount = 1) {
  const { telecom } = (await renderCallRoot()).phone;
  telecom.setSimCount(simCount);
  await runAndSettle(() => telecom.placeCall(dialString));
  return telecom;
}

async function connectCall(dialString) {
  const telecom = await dialNumber(dialString);
  await runAndSettle(telecom.answerRemotely);
  return telecom;
}

async function connectTwoCalls() {
  const telecom = await connectCall(ROSENFELD);
  await runAndSettle(() => telecom.placeCall(BAKERY));
  await runAndSettle(telecom.answerRemotely);
  return telecom;
}

afterEach(() => jest.restoreAllMocks());

test('names who is being called', async () => {
  await dialNumber('8455550142');

  expect(screen.getByRole('heading', { name: 'Dovid Rosenfeld' })).toBeVisible();
  expect(screen.getByText('Calling…')).toBeVisible();
});

test('titles a voicemail call', async () => {
  const { phone } = await renderCallRoot();

  await runAndSettle(phone.telecom.callVoicemail);

  expect(screen.getByRole('heading', { name: 'Voicemail' })).toBeVisible();
});

test('the timer counts from the time of connection', async () => {
  const telecom = await connectCall();
  const [{ connectedAtMs }] = telecom.store.getState().calls;

  jest.spyOn(Date, 'now').mockReturnValue(connectedAtMs + 167_000);

  expect(await screen.findByRole('timer', { name: '02:47' })).toBeVisible();
});

describe.each([
  ['Mute', 'Muted', { isMuted: true }, { isMuted: false }],
  ['Speaker', 'Speaker on', { audioRoute: 'speaker' }, { audioRoute: 'earpiece' }],
  ['Hold', 'Resume', { calls: [{ state: 'holding' }] }, { calls: [{ state: 'active' }] }],
])('%s', (offLabel, onLabel, expectedOnState, expectedOffState) => {
  test('turns on', async () => {
    const telecom = await connectCall();

    await pressControl(offLabel);

    expect(telecom.store.getState()).toMatchObject(expectedOnState);
  });

  test('turns off again', async () => {
    const telecom = await connectCall();

    await pressControl(offLabel);
    await pressControl(onLabel);

    expect(telecom.store.getState()).toMatchObject(expectedOffState);
  });
});

test.each(['Hold', 'Add call'])('%s is disabled until the call connects', async (name) => {
  await dialNumber();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('with Bluetooth connected, the audio route is chosen from a list', async () => {
  const telecom = await connectCall();
  await runAndSettle(() => telecom.setAudioAccessories(['bluetooth']));

  await pressControl('Bluetooth');
  await pressControl('Phone', 'radio');

  expect(telecom.store.getState().audioRoute).toBe('earpiece');
});

describe('tones', () => {
  test('the keypad sends and echoes them', async () => {
    const telecom = await connectCall();
    await pressControl('Keypad');

    for (const digit of '21#') await pressControl(digit);

    expect(telecom.listRequests('dtmf')).toEqual(['2', '1', '#']);
    expect(screen.getByLabelText('Keys pressed: 21#')).toBeVisible();
  });

  test('hiding the keypad also hides them', async () => {
    await connectCall();
    await pressControl('Keypad');
    await pressControl('2');

    await pressControl('Hide');

    expect(screen.queryByLabelText(/^Keys pressed/)).toBeNull();
  });

  test('a held hardware key is sent once and echoed once', async () => {
    const telecom = await connectCall();

    await runAndSettle(() => telecom.pressHardwareKey('7'));
    await runAndSettle(() => telecom.pressHardwareKey('7', true));

    expect(telecom.listRequests('dtmf')).toEqual(['7']);
    expect(screen.getByLabelText('Keys pressed: 7')).toBeVisible();
  });

  test.each([
    ['Send', ['2', '1']],
    ['Don’t send', []],
  ])('%s answers the prompt of a wait character', async (label, expectedTones) => {
    const telecom = await connectCall(`${BAKERY};21`);

    await pressControl(label);

    expect(telecom.listRequests('dtmf')).toEqual(expectedTones);
    expect(telecom.store.getState().calls).toMatchObject([{ remainingPostDialDigits: null }]);
  });

  test('the title omits the digits after a pause', async () => {
    await connectCall('+19175550149,4321');

    expect(screen.getByRole('heading')).toHaveTextContent('\u2066(917) 555-0149\u2069');
  });
});

describe('with two SIMs', () => {
  test('the call uses the chosen one', async () => {
    const telecom = await dialNumber(ROSENFELD, 2);

    await pressControl('Work');

    expect(telecom.listRequests('phoneAccount')).toEqual(['sim-2']);
  });

  test('Cancel ends the call', async () => {
    const telecom = await dialNumber(ROSENFELD, 2);

    await pressControl('Cancel');

    expect(telecom.store.getState().calls).toEqual([]);
  });
});

describe('a second call', () => {
  test('Add call opens the dial pad', async () => {
    const telecom = await connectCall();

    await pressControl('Add call');

    expect(await telecom.consumeLaunchRequest()).toEqual({ screen: 'dialPad', dialString: '' });
  });

  test('Add call says that the phone must be unlocked', async () => {
    const telecom = await connectCall();
    telecom.store.setState({ isLocked: true });

    await pressControl('Add call');

    expect(screen.getByRole('alert')).toHaveTextContent('Unlock the phone to add a call');
  });

  test('keeps the held call in view', async () => {
    await connectTwoCalls();

    expect(screen.getByText('Dovid Rosenfeld')).toBeVisible();
    expect(screen.getByText('On hold')).toBeVisible();
  });

  test('Swap returns to the held call', async () => {
    await connectTwoCalls();

    await pressControl('Swap');

    expect(screen.getByRole('heading', { name: 'Dovid Rosenfeld' })).toBeVisible();
  });

  test('End ends only the call on screen', async () => {
    const telecom = await connectTwoCalls();

    await pressControl('End');

    expect(telecom.store.getState().calls).toMatchObject([{ number: ROSENFELD }]);
  });

  test('its failure is shown above the first call', async () => {
    const telecom = await connectCall();
    await runAndSettle(() => telecom.placeCall(BAKERY));

    await runAndSettle(() => telecom.failCall('busy'));

    expect(screen.getByRole('alert')).toHaveTextContent('Line busy · Golden Crust Bakery');
  });
});

describe('a conference', () => {
  test('starts with Merge', async () => {
    await connectTwoCalls();

    await pressControl('Merge');

    expect(screen.getByRole('heading', { name: 'Conference call' })).toBeVisible();
    expect(screen.getByText('Dovid Rosenfeld · Golden Crust Bakery')).toBeVisible();
  });

  test.each([
    ['End call with Dovid Rosenfeld', [{ number: BAKERY, state: 'active' }]],
    [
      'Speak privately with Dovid Rosenfeld',
      [
        { number: BAKERY, state: 'holding' },
        { number: ROSENFELD, state: 'active' },
      ],
    ],
  ])('offers "%s"', async (label, expectedCalls) => {
    const telecom = await connectTwoCalls();
    await pressControl('Merge');

    await pressControl('Manage');
    await pressControl(label);

    expect(telecom.store.getState().calls).toMatchObject(expectedCalls);
  });
});
