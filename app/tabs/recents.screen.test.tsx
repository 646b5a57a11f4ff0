import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { formatHebrewDate } from '@/utils/date/format-hebrew-date';

const UNKNOWN = '+19175550149';
const UNKNOWN_TITLE = '\u2066(917) 555-0149\u2069';

const MIXED_CALLS = [
  { number: '+18455550142', type: 'incoming', minutesAgo: 0, durationSec: 252 },
  { number: '+18455550147', type: 'missed', minutesAgo: 0, isNew: true },
  { number: UNKNOWN, type: 'rejected', minutesAgo: 0 },
  { number: '+18455550126', type: 'outgoing', minutesAgo: 0, durationSec: 160 },
];

function renderWithCalls(calls = MIXED_CALLS, preparePhone) {
  return renderApp({
    prepare({ phone }) {
      phone.addressBook.store.setState({ contacts: [buildContact('Miriam Adler', '8455550147')] });
      phone.telecom.setCallHistory(calls);
      preparePhone?.(phone);
    },
  });
}

function selectTab(name) {
  return pressControl(name, 'tab');
}

async function openRecents(calls, preparePhone) {
  const app = await renderWithCalls(calls, preparePhone);
  await selectTab(/^Recents/);
  return app;
}

async function expectTitles(expectedTitles) {
  const getTitles = () =>
    screen
      .queryAllByLabelText(/^Options for /)
      .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
  // A recycling list does not render its rows in visual order.
  await waitFor(() => expect(getTitles().sort()).toEqual([...expectedTitles].sort()));
}

afterEach(() => jest.restoreAllMocks());

describe('filters', () => {
  test('acceptance 6: Outgoing lists only dialled calls', async () => {
    await openRecents();

    await selectTab('Outgoing');

    await expectTitles(['Golden Crust Bakery']);
  });

  test.each([
    ['All', ['Dovid Rosenfeld', 'Miriam Adler', UNKNOWN_TITLE, 'Golden Crust Bakery']],
    ['Incoming', ['Dovid Rosenfeld', UNKNOWN_TITLE]],
    ['Missed', ['Miriam Adler']],
  ])('%s lists its calls by name', async (filter, expectedTitles) => {
    await openRecents();

    await selectTab(filter);

    await expectTitles(expectedTitles);
  });

  test('each tap on the missed-call notification selects Missed', async () => {
    const { phone } = await renderWithCalls();
    await runAndSettle(() => phone.telecom.launch({ screen: 'missedCalls' }));
    await selectTab('All');

    await runAndSettle(() => phone.telecom.launch({ screen: 'missedCalls' }));

    expect(await screen.findByRole('tab', { name: 'Missed', selected: true })).toBeVisible();
  });
});

describe('a row', () => {
  test('has the direction, the time and the duration', async () => {
    await openRecents();

    expect(
      await screen.findByLabelText(/^Dovid Rosenfeld, Incoming, \d+:\d\d.[AP]M, 4 min 12 s$/),
    ).toBeVisible();
  });

  test('is under the civil and the Hebrew date', async () => {
    await openRecents();

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByText(formatHebrewDate(Date.now(), 'en'))).toBeVisible();
  });

  test('counts consecutive calls with one number', async () => {
    await openRecents([MIXED_CALLS[0], { number: '8455550142', type: 'outgoing', minutesAgo: 0 }]);

    expect(await screen.findByText('Dovid Rosenfeld (2)')).toBeVisible();
  });

  test('lists every call of a group on request', async () => {
    await openRecents(Array(5).fill(MIXED_CALLS[0]));
    await pressControl('Options for Dovid Rosenfeld');

    await pressControl('Show 2 more calls');

    expect(screen.getAllByText(/^Today, /)).toHaveLength(5);
  });

  test('opens the details of a known caller, with the calls', async () => {
    await openRecents();

    await pressControl(/^Dovid Rosenfeld, /);

    expect(await screen.findByText('18 Alder Lane')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Recent calls' })).toBeVisible();
  });

  test('calls back', async () => {
    const { phone } = await openRecents();

    await pressControl('Call Miriam Adler');

    expect(phone.telecom.listRequests('call')).toEqual(['+18455550147']);
  });

  test('is called by the hardware Call key while it has the focus', async () => {
    const { phone } = await openRecents();
    fireEvent(await screen.findByLabelText(/^Miriam Adler, /), 'focus');

    await runAndSettle(() => phone.telecom.pressHardwareKey('call'));

    expect(phone.telecom.listRequests('call')).toEqual(['+18455550147']);
  });

  test('is not called by the hardware Call key from another tab', async () => {
    const { phone } = await openRecents();
    fireEvent(await screen.findByLabelText(/^Miriam Adler, /), 'focus');
    await selectTab(/^Notices/);

    await runAndSettle(() => phone.telecom.pressHardwareKey('call'));

    expect(phone.telecom.listRequests('call')).toEqual([]);
  });

  test('cannot call a withheld number', async () => {
    await openRecents([{ number: null, type: 'missed', minutesAgo: 0 }]);

    await expectTitles(['Private number']);
    expect(screen.queryByRole('button', { name: 'Call Private number' })).toBeNull();
  });

  test('appears when a call ends', async () => {
    const { phone } = await openRecents([]);
    await screen.findByText('No calls yet');

    await runAndSettle(() => phone.telecom.ring('+18455550142'));
    await runAndSettle(() => phone.telecom.hangUpRemotely());

    await expectTitles(['Dovid Rosenfeld']);
  });

  test('loses its name when the community is removed', async () => {
    const { services } = await openRecents([MIXED_CALLS[0]]);
    await expectTitles(['Dovid Rosenfeld']);

    await runAndSettle(() => services.directory.removeCommunity('monsey'));

    await expectTitles(['\u2066(845) 555-0142\u2069']);
  });
});

describe('the sheet of an unknown number', () => {
  test.each([
    ['Call', ({ telecom }) => telecom.listRequests('call')[0]],
    ['Message', ({ externalApps }) => externalApps.store.getState().requests[0].dialString],
    ['Add to contacts', ({ telecom }) => telecom.listRequests('newContactForm')[0]],
    ['Copy', ({ clipboard }) => clipboard.getText()],
    ['Block', ({ telecom }) => telecom.store.getState().blockedNumbers[0].number],
  ])('%s passes the number to the phone', async (label, getReceivedNumber) => {
    const { phone } = await openRecents();

    await pressControl(/555-0149., Declined/);
    await pressControl(label);

    expect(await getReceivedNumber(phone)).toBe(UNKNOWN);
  });

  test('unblocks a number that another app blocked in its national form', async () => {
    const { phone } = await openRecents(MIXED_CALLS, ({ telecom }) =>
      telecom.blockNumber('(917) 555-0149'),
    );

    await pressControl(/555-0149., Declined/);
    await pressControl('Unblock');

    expect(phone.telecom.store.getState().blockedNumbers).toEqual([]);
  });
});

describe('deleting without a swipe', () => {
  async function deleteFirstCall(preparePhone) {
    const app = await openRecents(MIXED_CALLS.slice(0, 2), preparePhone);
    await pressControl('Options for Dovid Rosenfeld');
    await pressControl('Delete');
    return app;
  }

  test('removes the row', async () => {
    await deleteFirstCall();

    await expectTitles(['Miriam Adler']);
  });

  test('is also a screen reader action', async () => {
    await openRecents(MIXED_CALLS.slice(0, 2));

    const row = await screen.findByLabelText(/^Dovid Rosenfeld, /);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    await expectTitles(['Miriam Adler']);
  });

  test('can be undone', async () => {
    await deleteFirstCall();

    await pressControl('Undo');

    await expectTitles(['Dovid Rosenfeld', 'Miriam Adler']);
  });

  test('withdraws Undo once the app has left the foreground', async () => {
    const { phone } = await deleteFirstCall();

    await runAndSettle(() => phone.lifecycle.setForeground(false));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('says so if it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { phone } = await deleteFirstCall(({ telecom }) =>
      telecom.store.setState({ failingMethods: ['deleteCallLogEntries'] }),
    );

    await runAndSettle(() => phone.lifecycle.setForeground(false));

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
  });
});

describe('the missed-call badge', () => {
  test('clears when Recents opens', async () => {
    await renderWithCalls();

    await selectTab('Recents, 1 new');

    await waitFor(() => expect(screen.queryByLabelText('Recents, 1 new')).toBeNull());
  });

  test('counts a call that is missed while Recents is left open', async () => {
    const { phone } = await openRecents([]);

    await runAndSettle(() => phone.telecom.ring(UNKNOWN));
    await runAndSettle(() => phone.telecom.hangUpRemotely());

    await expectTitles([UNKNOWN_TITLE]);
    expect(screen.getByRole('tab', { name: 'Recents, 1 new' })).toBeVisible();
  });
});

describe('without access to the call log', () => {
  const denyCallLog = ({ runtimePermissions }) =>
    runtimePermissions.store.setState({ callLog: 'denied' });

  test('offers the settings', async () => {
    const { phone } = await openRecents(MIXED_CALLS, denyCallLog);

    await pressControl('Open Settings');

    expect(phone.telecom.listRequests('settings')).toEqual(['appDetails']);
  });

  test('lists the calls once access is allowed', async () => {
    const { phone } = await openRecents([MIXED_CALLS[0]], denyCallLog);

    await runAndSettle(() => {
      phone.lifecycle.setForeground(false);
      phone.runtimePermissions.store.setState({ callLog: 'allowed' });
      phone.lifecycle.setForeground(true);
    });

    await expectTitles(['Dovid Rosenfeld']);
  });

  test('lists the calls once the app is set as the phone app', async () => {
    await openRecents([MIXED_CALLS[0]], ({ telecom }) => telecom.setRole('notHeld'));

    await pressControl('Set as phone app');

    await expectTitles(['Dovid Rosenfeld']);
  });
});

test('a failed read can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { phone } = await openRecents([MIXED_CALLS[0]], ({ telecom }) =>
    telecom.store.setState({ failingMethods: ['queryCallLog'] }),
  );
  await screen.findByText('Couldn’t load your calls');
  phone.telecom.store.setState({ failingMethods: [] });

  await pressControl('Retry');

  await expectTitles(['Dovid Rosenfeld']);
});
