import { createFakePhone } from '@/dev/stand-ins/fake-phone';
import { BackendError } from '@/utils/backend-error';

import { createConnectivityService } from './connectivity.service';

test('follows changes of the connection', () => {
  const phone = createFakePhone();
  const connectivity = createConnectivityService(phone);
  connectivity.start();

  phone.network.setConnection('none');

  expect(connectivity.store.getState().connection).toBe('none');
});

test('a slow read does not overwrite a later change', async () => {
  const phone = createFakePhone();
  const connectivity = createConnectivityService(phone);
  connectivity.start();

  const read = connectivity.refreshState();
  phone.network.setConnection('cellular');
  await read;

  expect(connectivity.store.getState().connection).toBe('cellular');
});

test.each([
  ['unreachable', { connection: 'none' }, 'offline'],
  ['unreachable', { connection: 'wifi', isValidated: false }, 'blocked'],
  ['timeout', { connection: 'wifi', isValidated: false }, 'blocked'],
  ['unreachable', { connection: 'wifi', isValidated: true }, 'unreachable'],
  ['serverError', { connection: 'wifi', isValidated: false }, 'serverError'],
])('classifies %s on %o as %s', async (code, networkState, expectedFailure) => {
  const phone = createFakePhone();
  phone.network.store.setState(networkState);

  const failure = await createConnectivityService(phone).classifyFailure(
    new BackendError(code, 'failed'),
  );

  expect(failure).toBe(expectedFailure);
});
