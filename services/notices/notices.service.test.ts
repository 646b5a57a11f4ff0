import { buildNotice } from '@/dev/testing/build-notice';
import { createTestApp } from '@/dev/testing/test-app';

async function createAppWithNotice() {
  const { phone, backend, services } = await createTestApp();
  backend.publishNotice(buildNotice('blood-drive'));
  await services.notices.refreshNotices('user');
  return { phone, backend, notices: services.notices };
}

test('caches a published notice as unread', async () => {
  const { notices } = await createAppWithNotice();

  expect(notices.store.getState().notices).toMatchObject([{ id: 'blood-drive', isRead: false }]);
});

test('keeps an edited notice read', async () => {
  const { backend, notices } = await createAppWithNotice();
  await notices.markNoticeRead('blood-drive');

  backend.publishNotice(buildNotice('blood-drive', { title: 'New time' }));
  await notices.refreshNotices('user');

  expect(notices.store.getState().notices).toMatchObject([{ title: 'New time', isRead: true }]);
});

test('drops a withdrawn notice', async () => {
  const { backend, notices } = await createAppWithNotice();

  backend.withdrawNotice('blood-drive');
  await notices.refreshNotices('user');

  expect(notices.store.getState().notices).toEqual([]);
});

test('keeps the cache while offline', async () => {
  const { phone, notices } = await createAppWithNotice();

  phone.network.setConnection('none');
  await notices.refreshNotices('user');

  expect(notices.store.getState()).toMatchObject({
    notices: [{ id: 'blood-drive' }],
    failure: 'offline',
  });
});

test('clears a failure on the next successful refresh', async () => {
  const { backend, notices } = await createAppWithNotice();
  backend.setFailureMode('serverError');
  await notices.refreshNotices('user');

  backend.setFailureMode(null);
  await notices.refreshNotices('user');

  expect(notices.store.getState().failure).toBeNull();
});
