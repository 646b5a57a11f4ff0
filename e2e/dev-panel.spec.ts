import { expect, test } from './support/test';

test('the panel rings the phone', async ({ page, openApp }) => {
  await openApp({ hasDevPanel: true });

  await page.getByRole('button', { name: 'Monsey listing' }).click();

  await expect(page.locator('#call-root').getByText('Dovid Rosenfeld')).toBeVisible();
});

for (const width of [360, 1280]) {
  test(`the panel does not cover the app in a window of width ${width}`, async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    await openApp({ hasDevPanel: true });

    const app = await page.locator('#root').boundingBox();
    const panel = await page.locator('aside').boundingBox();

    expect(panel.x >= app.x + app.width || panel.y >= app.y + app.height).toBe(true);
  });
}

test('a call has the portrait layout in a wide window', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp({ hasDevPanel: true });

  await page.getByRole('button', { name: 'Monsey listing' }).click();

  const app = await page.locator('#root').boundingBox();
  const declineButton = await page.getByRole('button', { name: /^Decline/ }).boundingBox();
  expect(declineButton.x).toBeLessThan(app.x + app.width / 2);
});

test.describe('with a font scale of 2', () => {
  test.use({ fontScale: 2 });

  test('the preview doubles the size of text', async ({ page, openApp }) => {
    await openApp();

    await expect(page.getByText('Search by name')).toHaveCSS('font-size', '28px');
  });
});
