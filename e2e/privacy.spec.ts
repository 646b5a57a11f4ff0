import { typeNumber } from './support/dial-pad';
import { waitForDirectory } from './support/open-preview';
import { pressButton } from './support/press-button';
import { openResult, searchFor } from './support/search';
import { expect, test } from './support/test';

const BROWSER_HEADER = /^(accept|accept-language|origin|referer|user-agent|sec-.*)$/;

async function completeOnboarding(page) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Set as phone app');
  for (const permission of ['Phone', 'Call log', 'Contacts', 'Notifications']) {
    await pressButton(page, `Allow ${permission}`);
  }
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Monsey' }).click();
  await pressButton(page, /^Download 1 community/);
  await pressButton(page, 'Go to Dial Pad');
  await waitForDirectory(page);
}

async function exerciseEveryFeature(page) {
  await typeNumber(page, '5014');
  await pressButton(page, /^Miriam Adler/);
  await pressButton(page, 'Call');
  await pressButton(page, /^End/);
  await page.evaluate(() => phone.telecom.ring('+18455550142'));
  await pressButton(page, /^Decline/);
  await page.getByRole('tab', { name: 'Recents' }).click();
  await page.getByRole('tab', { name: 'Missed' }).click();
  await searchFor(page, 'rosenfeld 18 alder');
  await openResult(page, 'Dovid Rosenfeld');
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Export to contacts');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Notices' }).click();
  await pressButton(page, /^Refresh/);
  await pressButton(page, 'Preferences');
  await pressButton(page, /Update directory now/);
  await page.getByText('Your directory is up to date').waitFor();
}

test('only community ids leave a phone that has contacts and call history', async ({
  page,
  openApp,
  server,
}) => {
  const requests = [];
  const socketUrls = [];
  const sentFrames = [];
  page.on('websocket', (socket) => {
    socketUrls.push(socket.url());
    socket.on('framesent', (frame) => sentFrames.push(frame));
  });
  page.on('request', (request) => {
    const isAppFile = request.url().startsWith(process.env.E2E_PREVIEW_URL);
    if (!isAppFile) requests.push(request);
  });

  await openApp({ isFreshInstall: true });
  await completeOnboarding(page);
  await exerciseEveryFeature(page);

  expect({
    requestLines: new Set(requests.map((request) => `${request.method()} ${request.url()}`)),
    customHeaders: requests
      .flatMap((request) => Object.keys(request.headers()))
      .filter((name) => !BROWSER_HEADER.test(name)),
    socketUrls: new Set(socketUrls),
    sentFrames,
  }).toEqual({
    requestLines: new Set([
      `GET ${server.url}/communities`,
      `GET ${server.url}/communities/monsey/directory`,
      `GET ${server.url}/notices?communities=monsey`,
    ]),
    customHeaders: [],
    socketUrls: new Set([`${server.url.replace('http', 'ws')}/live?communities=monsey`]),
    sentFrames: [],
  });
});
