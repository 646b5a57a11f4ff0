import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { longPressControl, renderDialPad, typeKeys } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';

describe('the number field', () => {
  test('formats the number as it is typed', async () => {
    await renderDialPad();

    await typeKeys('84555501');

    expect(screen.getByText('(845) 555-01')).toBeOnTheScreen();
  });

  test('has no text input that could open the soft keyboard', async () => {
    await renderDialPad();

    await typeKeys('5');

    expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
  });

  test('deletes the last digit on backspace', async () => {
    await renderDialPad();
    await typeKeys('501');

    await pressControl('Delete last digit');

    expect(screen.getByRole('button', { name: 'Number: 50' })).toBeOnTheScreen();
  });

  test('clears on a long press of backspace', async () => {
    await renderDialPad();
    await typeKeys('501');

    await longPressControl('Delete last digit');

    expect(screen.getByRole('button', { name: 'Enter a number' })).toBeOnTheScreen();
  });

  test('takes the number out of pasted text', async () => {
    const { phone } = await renderDialPad();
    await phone.clipboard.setText('Office: +44 (0)20 7946 0151 ext. 3');

    await longPressControl('Enter a number');
    await pressControl('Paste');

    expect(screen.getByLabelText('Number: +44 20 7946 0151,3')).toBeOnTheScreen();
  });

  test('says so when the pasted text has no number', async () => {
    const { phone } = await renderDialPad();
    await phone.clipboard.setText('Good Shabbos');

    await pressControl('Enter a number');
    await pressControl('Paste');

    expect(await screen.findByText('The copied text has no phone number')).toBeOnTheScreen();
  });

  test('is filled from a tel: link without dialling', async () => {
    const { phone } = await renderDialPad();

    await act(async () =>
      phone.telecom.launch({ screen: 'dialPad', dialString: 'tel:%2B18455550173;ext=21' }),
    );

    expect(await screen.findByLabelText('Number: +1 845 555 0173,21')).toBeOnTheScreen();
    expect(phone.telecom.listRequests('call')).toEqual([]);
  });
});

describe('the keys', () => {
  test('type when the finger lands', async () => {
    await renderDialPad();

    await act(async () => fireEvent(screen.getByLabelText('#'), 'pressIn'));

    expect(screen.getByLabelText('Number: #')).toBeOnTheScreen();
  });

  test('type once for each touch', async () => {
    await renderDialPad();

    await userEvent.press(screen.getByLabelText('#'));
    await userEvent.press(screen.getByLabelText('#'));

    expect(screen.getByLabelText('Number: ##')).toBeOnTheScreen();
  });

  test('play their tones', async () => {
    const { phone } = await renderDialPad();

    await typeKeys('5#');

    expect(phone.telecom.listRequests('keyTone')).toEqual(['5', '#']);
  });

  test('play a light haptic effect, and a medium one on a long press', async () => {
    const { phone } = await renderDialPad();

    await longPressControl('0');

    expect(phone.haptics.playedEffects).toEqual(['light', 'medium']);
  });

  test('do not render again while the user types', async () => {
    await renderDialPad();
    const initialProps = screen.getByLabelText('7').props;

    await typeKeys('5014');
    await screen.findByLabelText(/^Dovid Rosenfeld/);

    expect(screen.getByLabelText('7').props).toBe(initialProps);
  });

  test('call voicemail on a long press of 1', async () => {
    const { phone } = await renderDialPad();

    await longPressControl('1');

    expect(phone.telecom.listRequests('voicemail')).toHaveLength(1);
  });

  test('open the new-contact form with the typed number', async () => {
    const { phone } = await renderDialPad();
    await typeKeys('5550142');

    await pressControl('Add to contacts');

    expect(phone.telecom.listRequests('newContactForm')).toEqual(['5550142']);
  });
});

describe('Call', () => {
  test('dials a service code exactly as typed', async () => {
    const { phone } = await renderDialPad();
    await typeKeys('*100#');

    await pressControl('Call');

    expect(phone.telecom.listRequests('call')).toEqual(['*100#']);
  });

  test.each([
    ['Add a pause', '411,2'],
    ['Add a wait', '411;2'],
  ])('dials what "%s" adds', async (optionLabel, expectedDialString) => {
    const { phone } = await renderDialPad();
    await typeKeys('411');
    await pressControl('Number: 411');
    await pressControl(optionLabel);
    await typeKeys('2');

    await pressControl('Call');

    expect(phone.telecom.listRequests('call')).toEqual([expectedDialString]);
  });

  test('recalls the last number dialled into an empty field', async () => {
    const calls = [
      { number: '+19175550149', type: 'incoming', minutesAgo: 1 },
      { number: '8455550156', type: 'outgoing', minutesAgo: 2 },
    ];
    const { phone } = await renderDialPad({ calls });

    await pressControl('Call');

    expect(await screen.findByLabelText('Number: (845) 555-0156')).toBeOnTheScreen();
    expect(phone.telecom.listRequests('call')).toEqual([]);
  });

  test('says so when there is no number to recall', async () => {
    await renderDialPad();

    await pressControl('Call');

    expect(await screen.findByText('No number to redial yet')).toBeOnTheScreen();
  });

  test('keeps the number and shows a toast when it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { phone } = await renderDialPad();
    phone.telecom.store.setState({ failingMethods: ['placeCall'] });
    await typeKeys('411');

    await pressControl('Call');

    expect(await screen.findByText(/The call couldn’t be placed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number: 411')).toBeOnTheScreen();
  });
});

describe('the empty pad', () => {
  test('opens Search', async () => {
    await renderDialPad();

    await pressControl('Search by name');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  test('shows the favourites', async () => {
    const { services } = await renderDialPad();

    await act(() => services.favourites.setFavourite('dovid-rosenfeld', true));

    expect(await screen.findByRole('button', { name: 'Dovid Rosenfeld' })).toBeOnTheScreen();
  });

  test('shows the directory-only banner without the dialer role', async () => {
    const preferences = { isOnboardingComplete: true, communities: ['monsey'] };

    await renderDialPad({ isFreshInstall: true, preferences });

    expect(await screen.findByRole('button', { name: 'Set as phone app' })).toBeOnTheScreen();
  });
});
