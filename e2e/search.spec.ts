import { searchFor, selectBusinessSide } from './support/search';
import { expect, test } from './support/test';

/** The names in the call buttons of the rows that are rendered. */
async function listResultNames(page) {
  const labels = await page
    .getByRole('button', { name: /^Call ./ })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  return labels.map((label) => label.replace('Call ', '')).sort();
}

test('acceptance 2: a partial street name finds residences in airplane mode', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await page.evaluate(() => phone.network.setConnection('none'));
  await context.setOffline(true);

  await searchFor(page, 'rosendal');

  await expect(page.getByRole('button', { name: /^Leah Feldheim 42 Rosendale Rd/ })).toBeVisible();
});

test('acceptance 7: a type chip and a keyword find only such businesses', async ({
  page,
  openApp,
  server,
}) => {
  // Groceries and pharmacies both have this keyword, and not every grocery has it.
  const listNames = (condition) =>
    server
      .runSql(`SELECT display_name FROM listings WHERE community_id = 'monsey' AND ${condition}`)
      .split('\n')
      .filter(Boolean)
      .sort();
  const expectedNames = listNames(`business_type = 'Grocery' AND 'delivery' = ANY (keywords)`);
  expect(expectedNames).not.toEqual([]);
  expect(listNames(`'delivery' = ANY (keywords)`)).not.toEqual(expectedNames);
  expect(listNames(`business_type = 'Grocery'`)).not.toEqual(expectedNames);
  await openApp();
  await searchFor(page, '');
  await selectBusinessSide(page);

  await page.getByRole('checkbox', { name: 'Grocery' }).click();
  await page.getByRole('searchbox').fill('delivery');

  await expect.poll(() => listResultNames(page)).toEqual(expectedNames);
});

test('another spelling finds a family under Similar names', async ({ page, openApp }) => {
  await openApp();

  await searchFor(page, 'Tanenbaum');

  await expect(page.getByRole('heading', { name: 'Similar names' })).toBeVisible();
  await expect(page.getByText('Yitzchok Tannenbaum')).toBeVisible();
});

test('the community filter works by keys alone', async ({ page, openApp }) => {
  await openApp();
  await searchFor(page, '');
  await page.getByRole('button', { name: /^Community filter/ }).press('Enter');

  await page.getByRole('radio', { name: /All communities/ }).press('Enter');

  await expect(
    page.getByRole('button', { name: 'Community filter: All communities' }),
  ).toBeFocused();
});

test('a tap outside closes a sheet', async ({ page, openApp }) => {
  await openApp();
  await searchFor(page, '');
  await page.getByRole('button', { name: /^Community filter/ }).click();
  await page.getByRole('radio').first().hover();

  await page.mouse.click(20, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet that is taller than a keypad phone scrolls', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp();
  await searchFor(page, '');
  await page.getByRole('button', { name: 'All types' }).click();
  const rows = page.getByRole('dialog').getByRole('button');
  await expect(rows.nth(4)).toBeInViewport();
  await rows.first().hover();

  await page.mouse.wheel(0, 2000);

  await expect(rows.last()).toBeInViewport({ ratio: 1 });
});

test('a number typed with an exit code finds its listing', async ({ page, openApp }) => {
  await openApp({ preferences: { communities: ['antwerp'] } });

  await searchFor(page, '011 32 3 555 0129');

  await expect(page.getByText('Mendel Rozen')).toBeVisible();
});

test("calling a business on a home's number shows the business", async ({
  page,
  openApp,
  server,
}) => {
  server.runSql(`UPDATE listing_phones SET e164 = '+18455550142' WHERE e164 = '+18455550126';
    SELECT publish_community('monsey');`);
  await openApp();
  await searchFor(page, 'golden crust');
  await selectBusinessSide(page);

  await page.getByRole('button', { name: 'Call Golden Crust Bakery' }).click();

  await expect(page.locator('#call-root').getByText('Golden Crust Bakery')).toBeVisible();
});
