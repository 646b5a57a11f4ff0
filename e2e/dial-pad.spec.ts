import { getDialPadKey, longPressKey, typeNumber } from './support/dial-pad';
import { expect, test } from './support/test';

function getMatches(page) {
  return page.getByRole('list', { name: 'Matches' }).getByRole('button');
}

function getLastRequest(page) {
  return page.evaluate(() => phone.telecom.store.getState().requests.at(-1));
}

test('acceptance 5: four digits from the middle of a number find its listing', async ({
  page,
  openApp,
}) => {
  await openApp();

  await typeNumber(page, '5014');

  const row = getMatches(page).filter({ hasText: 'Dovid Rosenfeld' });
  await expect(row.getByText('Directory')).toBeVisible();
});

test('calls a listing that was found by its name on the keys', async ({ page, openApp }) => {
  await openApp();
  await typeNumber(page, '4352626');

  await getMatches(page).filter({ hasText: 'Shaindy Gelbman' }).click();
  await getDialPadKey(page, 'Call').click();

  await expect(page.locator('#call-root').getByText('Shaindy Gelbman')).toBeVisible();
});

test('narrows the matches to one community', async ({ page, openApp }) => {
  await openApp({ preferences: { communities: ['monsey', 'antwerp'] } });
  await typeNumber(page, '3235550129');
  await expect(getMatches(page).filter({ hasText: 'Mendel Rozen' })).toBeVisible();

  await page.getByRole('button', { name: /Monsey, Antwerp/ }).click();
  await page.getByRole('radio', { name: /^Monsey/ }).click();

  await expect(page.getByText('No matches')).toBeVisible();
});

test('scrolls through 50 matches', async ({ page, openApp }) => {
  await openApp();
  await typeNumber(page, '55');

  await getMatches(page).first().hover();
  await page.mouse.wheel(0, 5000);

  await expect(getMatches(page)).toHaveCount(50);
  await expect(getMatches(page).last()).toBeInViewport();
});

test('returns to the first match on the next key', async ({ page, openApp }) => {
  await openApp();
  await typeNumber(page, '55');
  await getMatches(page).first().hover();
  await page.mouse.wheel(0, 1000);
  await expect(getMatches(page).first()).not.toBeInViewport();

  await typeNumber(page, '5');

  await expect(getMatches(page).first()).toBeInViewport();
});

test('says Download needed while the community is not installed', async ({ page, openApp }) => {
  await openApp();

  await page.evaluate(async () => {
    phone.network.setConnection('none');
    await services.directory.removeCommunity('monsey');
  });

  await expect(page.getByText('Download needed')).toBeVisible();
});

test('hands the number to the system dialer in directory-only mode', async ({ page, openApp }) => {
  await openApp({ preparePhone: (phone) => phone.telecom.setRole('notHeld') });
  await typeNumber(page, '911');

  await getDialPadKey(page, 'Call').click();

  expect(await getLastRequest(page)).toEqual({ type: 'externalDialer', value: '911' });
});

test('keeps the keys in place when the matches appear', async ({ page, openApp }) => {
  await openApp();
  const initialBox = await getDialPadKey(page, '5').boundingBox();

  await typeNumber(page, '5');
  await getMatches(page).first().waitFor();

  expect(await getDialPadKey(page, '5').boundingBox()).toEqual(initialBox);
});

test('keeps the digit order in Hebrew', async ({ page, openApp }) => {
  await openApp({ preferences: { language: 'he' } });

  const firstBox = await getDialPadKey(page, '1').boundingBox();
  const thirdBox = await getDialPadKey(page, '3').boundingBox();

  expect(firstBox.x).toBeLessThan(thirdBox.x);
});

test('does not fill a linked number again on a return to the tab', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => phone.telecom.launch({ screen: 'dialPad', dialString: 'tel:411' }));
  await longPressKey(page, 'Delete last digit');

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('tab', { name: 'Dial Pad' }).click();

  await expect(getDialPadKey(page, 'Enter a number')).toBeVisible();
});

test('a speed dial key still calls after a restart', async ({ page, openApp }) => {
  await openApp();
  await longPressKey(page, '2');
  await page.getByRole('button', { name: 'Choose a number' }).click();
  await page.getByRole('button', { name: /^Chaya Rosen/ }).click();
  await page.getByText('Hold 2 to call Chaya Rosen').waitFor();
  await page.reload();

  await longPressKey(page, '2');

  expect(await getLastRequest(page)).toEqual({ type: 'call', value: '8455550118' });
});

test('shows a whole favourite above the keys', async ({ page, openApp }) => {
  await openApp();

  await page.evaluate(async () => {
    const { listings } = await services.listings.searchListings({
      text: 'Dovid Rosenfeld',
      kind: 'residential',
    });
    await services.favourites.setFavourite(listings[0].id, true);
  });

  await expect(getDialPadKey(page, 'Dovid Rosenfeld')).toBeInViewport({ ratio: 1 });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('each tap types one digit', async ({ page, openApp }) => {
    await openApp();

    for (const key of '911') await getDialPadKey(page, key).tap();

    await expect(getDialPadKey(page, 'Number: 911')).toBeVisible();
  });
});
