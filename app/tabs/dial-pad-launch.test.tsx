import { render, screen } from '@testing-library/react-native';

import { MainRoot } from '@/app/main-root';
import { typeKeys } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';
import { UNAVAILABLE_SQLITE } from '@/dev/testing/number-sources';
import { createTestApp } from '@/dev/testing/test-app';

const waitForever = () => new Promise(() => {});

afterEach(() => jest.restoreAllMocks());

test('dials while the contacts, the network and the database have not answered', async () => {
  const sqlite = { openConnection: waitForever, deleteDatabase: waitForever };
  const { phone, backend, services } = await createTestApp({ dependencies: { sqlite } });
  phone.addressBook.listContacts = waitForever;
  backend.listCommunities = waitForever;
  backend.listNotices = waitForever;
  render(<MainRoot services={services} />);

  await typeKeys('911');
  await pressControl('Call');

  expect(phone.telecom.listRequests('call')).toEqual(['911']);
});

describe('when the database fails to open', () => {
  async function launchApp() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await createTestApp({ dependencies: { sqlite: UNAVAILABLE_SQLITE } });
    render(<MainRoot services={app.services} />);
    await screen.findByRole('button', { name: 'Call' });
    return app;
  }

  test('dials', async () => {
    const { phone } = await launchApp();

    await typeKeys('911');
    await pressControl('Call');

    expect(phone.telecom.listRequests('call')).toEqual(['911']);
  });

  test('says that the directory cannot be searched', async () => {
    await launchApp();

    await typeKeys('5014');

    expect(await screen.findByText('The directory can’t be searched')).toBeOnTheScreen();
  });
});
