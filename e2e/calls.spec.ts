import { expect, test } from './support/test';

const ROSENFELD = '+18455550142';

async function ringPhone(page, number) {
  await page.evaluate((callerNumber) => phone.telecom.ring(callerNumber), number);
  return page.locator('#call-root');
}

test('acceptance 3: an incoming call from a listed number shows the listing and its community', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.evaluate(() => phone.network.setConnection('none'));

  const callScreen = await ringPhone(page, ROSENFELD);

  await expect(callScreen.getByRole('heading')).toHaveText('Dovid Rosenfeld');
  await expect(callScreen.getByText('Monsey', { exact: true })).toBeVisible();
});

test('acceptance 4: a number in both the contacts and the directory shows the contact', async ({
  page,
  openApp,
}) => {
  await openApp();
  const snapshot = await page.evaluate(() => phone.telecom.snapshotStore.getState().text);
  expect(snapshot).toContain('+18455550147');

  const callScreen = await ringPhone(page, '+18455550147');

  await expect(callScreen.getByRole('heading')).toHaveText('Miriam Adler');
});

test('an ended call closes the call screen and is listed in Recents', async ({ page, openApp }) => {
  await openApp({ preparePhone: (phone) => phone.telecom.setCallHistory([]) });
  const callScreen = await ringPhone(page, ROSENFELD);

  await callScreen.getByRole('button', { name: 'Answer' }).click();
  await callScreen.getByRole('button', { name: 'End' }).click();
  await page.getByRole('tab', { name: 'Recents' }).click();

  await expect(page.getByRole('button', { name: /^Dovid Rosenfeld, Incoming/ })).toBeVisible();
});

test('the bar returns from the dial pad to the call', async ({ page, openApp }) => {
  await openApp();
  const callScreen = await ringPhone(page, ROSENFELD);
  await callScreen.getByRole('button', { name: 'Answer' }).click();
  await callScreen.getByRole('button', { name: 'Add call' }).click();

  await page.getByRole('button', { name: 'Return to call: Dovid Rosenfeld' }).click();

  await expect(callScreen.getByRole('timer')).toBeVisible();
});

test('Add call dials a second call and holds the first', async ({ page, openApp }) => {
  await openApp();
  const callScreen = await ringPhone(page, ROSENFELD);
  await callScreen.getByRole('button', { name: 'Answer' }).click();

  await callScreen.getByRole('button', { name: 'Add call' }).click();
  for (const name of [...'8455550126', 'Call']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  await expect(callScreen.getByRole('heading')).toHaveText('Golden Crust Bakery');
  await expect(callScreen.getByText('On hold')).toBeVisible();
});

test('in Hebrew, Answer stays right of Decline, as on the native call screen', async ({
  page,
  openApp,
}) => {
  await openApp({ preferences: { language: 'he' } });

  const callScreen = await ringPhone(page, ROSENFELD);

  const answerBox = await callScreen.getByRole('button', { name: 'מענה' }).boundingBox();
  const declineBox = await callScreen.getByRole('button', { name: 'דחייה' }).boundingBox();
  expect(answerBox.x).toBeGreaterThan(declineBox.x);
});

test.describe('on a 320 x 480 screen with the largest text', () => {
  test.use({ viewport: { width: 320, height: 480 }, fontScale: 2 });

  test('the name and both buttons of an incoming call need no scrolling', async ({
    page,
    openApp,
  }) => {
    await openApp();

    const callScreen = await ringPhone(page, ROSENFELD);

    await expect(callScreen.getByRole('heading')).toBeInViewport({ ratio: 1 });
    for (const name of ['Answer', 'Decline']) {
      await expect(callScreen.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    }
  });

  test('End stays in view below the keypad', async ({ page, openApp }) => {
    await openApp();
    const callScreen = await ringPhone(page, ROSENFELD);

    for (const name of ['Answer', 'Keypad', '1']) {
      await callScreen.getByRole('button', { name, exact: true }).click();
    }

    await expect(callScreen.getByRole('button', { name: 'End' })).toBeInViewport({ ratio: 1 });
  });
});
