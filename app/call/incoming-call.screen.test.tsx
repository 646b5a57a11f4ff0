import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { renderCallRoot, runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';

const ROSENFELD = '+18455550142';
const ADLER = '+18455550147';
const UNKNOWN = '+19175550149';
const PHOTO_URI = 'content://contacts/7/photo';

async function receiveCall(number, preferences) {
  const { phone } = await renderCallRoot({ preferences });
  const contacts = [buildContact('Miriam Adler', '(845) 555-0147', { photoUri: PHOTO_URI })];
  phone.addressBook.store.setState({ contacts });
  await runAndSettle(() => phone.telecom.ring(number));
  return phone.telecom;
}

async function receiveWaitingCall() {
  const telecom = await receiveCall(ROSENFELD);
  await pressControl('Answer');
  await runAndSettle(() => telecom.ring(ADLER));
  return telecom;
}

function getCallStates(telecom) {
  return telecom.store.getState().calls.map(({ number, state }) => [number, state]);
}

afterEach(() => jest.restoreAllMocks());

describe('the caller', () => {
  test('acceptance 3: a listed number shows the listing, its address and its community', async () => {
    await receiveCall(ROSENFELD);

    expect(screen.getByRole('heading', { name: 'Dovid Rosenfeld' })).toBeVisible();
    expect(screen.getByText('Directory')).toBeVisible();
    expect(screen.getByText(/^18 Alder Lane/)).toBeVisible();
    expect(screen.getByText('Monsey')).toBeVisible();
  });

  test('acceptance 4: a number in both sources shows the contact', async () => {
    await receiveCall(ADLER);

    expect(screen.getByRole('heading', { name: 'Miriam Adler' })).toBeVisible();
    expect(screen.getByText('Contact')).toBeVisible();
  });

  test('is the listing if the user prefers the directory', async () => {
    await receiveCall(ADLER, { callerIdOrder: 'listingFirst' });

    expect(screen.getByRole('heading', { name: 'Shloime & Miriam Adler' })).toBeVisible();
  });

  test('has the photo of the contact', async () => {
    await receiveCall(ADLER);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: PHOTO_URI });
  });

  test('is the number if it is unknown', async () => {
    await receiveCall(UNKNOWN);

    expect(screen.getByRole('heading', { name: /\(917\) 555-0149/ })).toBeVisible();
    expect(screen.getByText('Not in your contacts or directory')).toBeVisible();
  });

  test('is not called unknown while the lookup is pending', async () => {
    const telecom = await receiveCall(UNKNOWN);
    const [call] = telecom.store.getState().calls;

    await runAndSettle(() =>
      telecom.store.setState({ calls: [{ ...call, isLookupPending: true }] }),
    );

    expect(screen.queryByText('Not in your contacts or directory')).toBeNull();
  });

  test('has a country if the number is unknown and foreign', async () => {
    await receiveCall('+442079460958');

    expect(screen.getByText('United Kingdom')).toBeVisible();
  });

  test('is private if the number is withheld', async () => {
    await receiveCall(null);

    expect(screen.getByRole('heading', { name: 'Private number' })).toBeVisible();
  });
});

test('Answer connects the call', async () => {
  const telecom = await receiveCall(ROSENFELD);

  await pressControl('Answer');

  expect(getCallStates(telecom)).toEqual([[ROSENFELD, 'active']]);
});

test('the hardware Call key leads to the in-call screen', async () => {
  const telecom = await receiveCall(ROSENFELD);

  await runAndSettle(() => telecom.pressHardwareKey('call'));

  expect(screen.getByRole('button', { name: 'End' })).toBeVisible();
});

test('Decline ends the call', async () => {
  await receiveCall(ROSENFELD);

  await pressControl('Decline');

  expect(screen.getByText('Call declined')).toBeVisible();
});

test('a call is missed when the caller hangs up', async () => {
  const telecom = await receiveCall(ROSENFELD);

  await runAndSettle(() => telecom.hangUpRemotely());

  expect(screen.getByText('Missed call')).toBeVisible();
});

test('a failure to answer is shown, and Answer stays', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const telecom = await receiveCall(ROSENFELD);
  telecom.store.setState({ failingMethods: ['answerCall'] });

  await pressControl('Answer');

  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/);
  expect(screen.getByRole('button', { name: 'Answer' })).toBeEnabled();
});

describe('reply by message', () => {
  test('declines the call with the chosen message', async () => {
    const telecom = await receiveCall(ROSENFELD);

    await pressControl('Reply by message');
    await pressControl('I’ll call you later.');

    expect(telecom.listRequests('replyMessage')).toEqual(['I’ll call you later.']);
    expect(getCallStates(telecom)).toEqual([]);
  });

  test('is not offered for a withheld number', async () => {
    await receiveCall(null);

    expect(screen.queryByRole('button', { name: 'Reply by message' })).toBeNull();
  });

  test('does not stay open for the next caller', async () => {
    const telecom = await receiveCall(ROSENFELD);
    await pressControl('Reply by message');

    await runAndSettle(() => {
      telecom.hangUpRemotely();
      telecom.ring(UNKNOWN);
    });

    expect(screen.queryByText('I’ll call you later.')).toBeNull();
  });
});

describe('call waiting', () => {
  test('keeps the current call in view', async () => {
    await receiveWaitingCall();

    expect(screen.getByRole('heading', { name: 'Miriam Adler' })).toBeVisible();
    expect(screen.getByText('Dovid Rosenfeld')).toBeVisible();
  });

  test('does not show an unanswered outgoing call as ongoing', async () => {
    const { telecom } = (await renderCallRoot()).phone;
    await runAndSettle(() => telecom.placeCall(ROSENFELD));

    await runAndSettle(() => telecom.ring(ADLER));

    expect(screen.getByText('Calling…')).toBeVisible();
  });

  test('Hold & answer holds the current call', async () => {
    const telecom = await receiveWaitingCall();

    await pressControl('Hold & answer');

    expect(getCallStates(telecom)).toEqual([
      [ROSENFELD, 'holding'],
      [ADLER, 'active'],
    ]);
  });

  test('End & answer ends the current call', async () => {
    const telecom = await receiveWaitingCall();

    await pressControl('End & answer');

    await waitFor(() => expect(getCallStates(telecom)).toEqual([[ADLER, 'active']]));
  });

  test('Decline leaves the current call connected', async () => {
    const telecom = await receiveWaitingCall();

    await pressControl('Decline');

    expect(getCallStates(telecom)).toEqual([[ROSENFELD, 'active']]);
  });
});
