import { act, screen } from '@testing-library/react-native';

import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { renderDialPad, typeKeys } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';

const MIRIAM = buildContact('Miriam Adler', '(845) 555-0147');

describe('the matches', () => {
  test('show the source of each row', async () => {
    const calls = [{ number: '+19175550149', type: 'incoming', minutesAgo: 1 }];
    await renderDialPad({ contacts: [MIRIAM], calls });

    await typeKeys('5014');

    expect(await screen.findByText('3 matches')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Miriam Adler.*Contact$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Dovid Rosenfeld.*Directory$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /\(917\) 555-0149.*Recent$/ })).toBeOnTheScreen();
  });

  test.each([
    ['digits', '50142', '5-0142'],
    ['letters', '3684', 'Dovi'],
    ['letters of the Hebrew name', '7264', 'רוזנ'],
  ])('highlight the %s that matched', async (_, keys, expectedText) => {
    await renderDialPad();

    await typeKeys(keys);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('fill the field when tapped, without dialling', async () => {
    const { phone } = await renderDialPad();
    await typeKeys('0142');

    await pressControl(/^Dovid Rosenfeld/);

    expect(screen.getByLabelText('Number: +1 845 555 0142')).toBeOnTheScreen();
    expect(phone.telecom.listRequests('call')).toEqual([]);
  });

  test('offer a message to a number that matches no one', async () => {
    const { phone } = await renderDialPad();
    await typeKeys('5550199');
    await screen.findByText('No matches');

    await pressControl('Send a message');

    expect(phone.externalApps.store.getState().requests).toEqual([
      { type: 'message', dialString: '5550199' },
    ]);
  });

  test('discard a response that arrives after a newer one', async () => {
    const { services } = await renderDialPad();
    const staleRows = await services.listings.findDialPadMatches({ digits: '0' });
    let resolveFirstQuery;
    jest
      .spyOn(services.listings, 'findDialPadMatches')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstQuery = resolve)));
    await typeKeys('0142');
    await screen.findByText('1 match');

    await act(async () => resolveFirstQuery(staleRows));

    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('show contacts while the directory does not answer', async () => {
    const { services } = await renderDialPad({ contacts: [MIRIAM] });
    jest.spyOn(services.listings, 'findDialPadMatches').mockReturnValue(new Promise(() => {}));

    await typeKeys('0147');

    expect(await screen.findByLabelText(/^Miriam Adler/)).toBeOnTheScreen();
  });

  test('follow a contact that is added meanwhile', async () => {
    const { phone } = await renderDialPad();
    await typeKeys('0147');

    phone.addressBook.store.setState({ contacts: [MIRIAM] });

    expect(await screen.findByLabelText(/^Miriam Adler/)).toBeOnTheScreen();
  });
});
