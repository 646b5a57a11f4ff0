import { getDialPadKey, longPressKey, typeNumber } from '@/e2e/support/dial-pad';
import { test } from '@/e2e/support/screenshot-test';

const FAVOURITE_IDS = [
  'dovid-rosenfeld',
  'golden-crust-bakery',
  'shaindy-gelbman',
  'yosef-brandler',
];

async function replaceNumber(page, text) {
  await page.evaluate((number) => services.dialPad.replaceNumber(number), text);
}

async function setDialerStatus(page, changes) {
  await page.evaluate((fields) => {
    phone.telecom.store.setState(({ dialerStatus }) => ({
      dialerStatus: { ...dialerStatus, ...fields },
    }));
    return services.permissions.refreshStatuses();
  }, changes);
}

test('the empty dial pad', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await captureScreen('dial-pad-idle-no-favourites');

  for (const listingId of FAVOURITE_IDS) {
    await page.evaluate((id) => services.favourites.setFavourite(id, true), listingId);
  }
  await captureScreen('dial-pad-idle');

  await setDialerStatus(page, { role: 'notHeld' });
  await captureScreen('dial-pad-directory-only');

  await setDialerStatus(page, { role: 'held', canUseFullScreenIntent: false });
  await captureScreen('dial-pad-call-screen-warning');

  await setDialerStatus(page, { canUseFullScreenIntent: true });
  await page.evaluate(async () => {
    phone.network.setConnection('none');
    await services.directory.removeCommunity('monsey');
  });
  await captureScreen('dial-pad-download-needed');
});

test('typing a number', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await typeNumber(page, '5014');
  await captureScreen('dial-pad-matches');

  await replaceNumber(page, '76736');
  await captureScreen('dial-pad-name-matches');

  await replaceNumber(page, '9175550199');
  await captureScreen('dial-pad-no-matches');

  await page.getByText('(917) 555-0199').click();
  await captureScreen('dial-pad-number-options');
  await page.getByRole('button', { name: t('dialPad.options.pause') }).click();

  await replaceNumber(page, '18005550199,,4410221907#;011972525550191');
  await captureScreen('dial-pad-long-number');

  await replaceNumber(page, '55');
  const hideKey = getDialPadKey(page, t('dialPad.hidePad'));
  if (await hideKey.isVisible()) await hideKey.click();
  await captureScreen('dial-pad-match-limit');

  await page.evaluate(() => {
    services.listings.findDialPadMatches = () => Promise.reject(new Error('disk I/O error'));
  });
  await replaceNumber(page, '0147');
  await captureScreen('dial-pad-directory-failed');
});

test('the dial pad before onboarding', async ({ page, openApp, captureScreen }) => {
  await openApp({ isFreshInstall: true });
  await page.evaluate(() => phone.telecom.launch({ screen: 'dialPad', dialString: '' }));
  await captureScreen('dialer-idle');

  await typeNumber(page, '911');
  await captureScreen('dialer-number');
});

test('speed dial', async ({ page, openApp, captureScreen, t }) => {
  const speedDial = [
    { digit: '2', dialString: '3475550172' },
    { digit: '3', dialString: '+18455550126' },
    { digit: '5', dialString: '+19175550149' },
  ];
  await openApp({ preferences: { speedDial } });
  await longPressKey(page, '4');
  await captureScreen('speed-dial-offer');

  await page.getByRole('button', { name: t('dialPad.speedDial.promptConfirm') }).click();
  await captureScreen('speed-dial-picker');

  await page.getByRole('searchbox').fill('845 555 0142');
  await captureScreen('speed-dial-picker-number');

  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('speed-dial-picker-empty');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('common.header.preferences') }).click();
  await page.getByRole('button', { name: t('dialPad.speedDial.title') }).click();
  await captureScreen('speed-dial');
});
