import { swipeRow } from './support/swipe';
import { expect, test } from './support/test';

/** Runs in the page. */
function addMixedCalls(phone) {
  phone.telecom.setCallHistory([
    { number: '+18455550142', type: 'incoming', minutesAgo: 1, durationSec: 252 },
    { number: '+18455550126', type: 'outgoing', minutesAgo: 2, durationSec: 160 },
    { number: '+18455550147', type: 'missed', minutesAgo: 3 },
    { number: '+18455550171', type: 'rejected', minutesAgo: 4 },
    { number: '+18455550156', type: 'outgoing', minutesAgo: 5 },
  ]);
}

function getRows(page) {
  return page.getByRole('button', { name: /, \d+:\d\d/ });
}

test.describe('with mixed calls', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ preparePhone: addMixedCalls });
    await page.getByRole('tab', { name: 'Recents' }).click();
    await expect(getRows(page)).toHaveCount(5);
  });

  test('acceptance 6: the Outgoing tab lists only dialled calls', async ({ page }) => {
    await page.getByRole('tab', { name: 'Outgoing' }).click();

    await expect(getRows(page)).toHaveCount(2);
    for (const name of ['Golden Crust Bakery, Outgoing', 'Yitzchok Tannenbaum, Outgoing']) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
  });

  test('a short swipe reveals Delete', async ({ page }) => {
    await swipeRow(getRows(page).first(), -100);

    await page.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('Dovid Rosenfeld')).toBeHidden();
  });

  test('a long swipe deletes the call from the phone', async ({ page }) => {
    await swipeRow(getRows(page).first(), -260);

    await expect
      .poll(() => page.evaluate(() => phone.telecom.store.getState().callLog.length))
      .toBe(4);
  });

  test('Undo puts a swiped row back on screen', async ({ page }) => {
    await swipeRow(getRows(page).first(), -260);

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByText('Dovid Rosenfeld')).toBeInViewport({ ratio: 1 });
  });

  test('a call can be deleted with keys alone', async ({ page }) => {
    await page.getByRole('button', { name: 'Options for Dovid Rosenfeld' }).press('Enter');

    await page.getByRole('button', { name: 'Delete' }).press('Enter');

    await expect(getRows(page)).toHaveCount(4);
  });

  test('a number that is blocked from the sheet no longer rings', async ({ page }) => {
    await page.getByRole('button', { name: 'Options for Shaindy Gelbman' }).click();
    await page.getByRole('button', { name: 'Block' }).click();
    await page.getByText('Number blocked').waitFor();

    await page.evaluate(() => phone.telecom.ring('+18455550171'));

    await expect(page.getByRole('button', { name: /^Shaindy Gelbman, Blocked/ })).toBeVisible();
  });
});

test('a row is swiped to the right in Hebrew', async ({ page, openApp }) => {
  await openApp({ preparePhone: addMixedCalls, preferences: { language: 'he' } });
  await page.getByRole('tab', { name: 'אחרונות' }).click();

  await swipeRow(getRows(page).first(), 260);

  await expect(getRows(page)).toHaveCount(4);
});

test.describe('with several pages of calls', () => {
  /** Runs in the page. The newest call is with Miriam Adler, and the oldest with Dovid Rosenfeld. */
  function addManyCalls(phone) {
    const unknownNumbers = Array.from({ length: 350 }, (_, index) => `+1917555${1000 + index}`);
    const numbers = ['+18455550147', ...unknownNumbers, '+18455550142'];
    phone.telecom.setCallHistory(
      numbers.map((number, index) => ({ number, type: 'incoming', minutesAgo: index * 60 })),
    );
  }

  function scrollToOldestCall(page) {
    return expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(page.getByText('Dovid Rosenfeld')).toBeAttached({ timeout: 500 });
    }).toPass();
  }

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ preparePhone: addManyCalls });
    await page.getByRole('tab', { name: 'Recents' }).click();
    await getRows(page).first().hover();
  });

  test('scrolling loads the older pages', async ({ page }) => {
    await scrollToOldestCall(page);

    await expect(page.getByText('Dovid Rosenfeld')).toBeVisible();
  });

  test('another filter starts at its newest call', async ({ page }) => {
    await scrollToOldestCall(page);

    await page.getByRole('tab', { name: 'Incoming' }).click();

    await expect(page.getByText('Miriam Adler')).toBeInViewport();
  });
});
