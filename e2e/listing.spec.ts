import { openBusiness } from './support/search';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openBusiness(page, 'Golden Crust Bakery');
});

test('acceptance 8: an export creates a contact with the same name and phones', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Export to contacts' }).click();

  await expect(page.getByRole('alert')).toHaveText('Saved to your contacts');
  expect(
    await page.evaluate(() => phone.addressBook.store.getState().contacts.at(-1)),
  ).toMatchObject({
    name: 'Golden Crust Bakery',
    phones: [{ number: '+18455550126' }, { number: '+18455550127' }, { number: '+18455550128' }],
  });
});

test('acceptance 9: a shared listing has its name, phone and address as text', async ({ page }) => {
  await page.getByRole('button', { name: 'Share' }).click();

  await expect
    .poll(() => page.evaluate(() => phone.externalApps.store.getState().requests))
    .toMatchObject([
      {
        type: 'share',
        text: expect.stringMatching(
          /^Golden Crust Bakery\n.*\+1 845 555 0126\n.*214 Juniper Avenue, Monsey/s,
        ),
      },
    ]);
});

test('a favourite is on the dial pad after a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Remove from favourites' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Golden Crust Bakery' })).toBeVisible();
});

test('a long press copies a number instead of calling it', async ({ page }) => {
  await page.getByRole('button', { name: /555-0128/ }).click({ delay: 800 });

  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => phone.clipboard.getText())).toBe('(845) 555-0128');
  expect(await page.evaluate(() => phone.telecom.store.getState().calls)).toEqual([]);
});

test('a keypad phone copies a value by keys alone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.getByRole('button', { name: 'Copy' }).press('Enter');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /555-0128/ })
    .press('Enter');

  await expect.poll(() => page.evaluate(() => phone.clipboard.getText())).toBe('(845) 555-0128');
});
