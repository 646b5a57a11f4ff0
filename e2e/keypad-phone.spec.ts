import { expect, test } from './support/test';

// Tab and Enter stand in for the D-pad and its centre key. No test here uses the pointer.
test.use({ viewport: { width: 320, height: 480 } });

const MAX_FOCUS_MOVES = 80;

async function pressHardwareKeys(page, keys) {
  for (const key of keys)
    await page.evaluate((value) => phone.telecom.pressHardwareKey(value), key);
}

function hasFocus(control) {
  return control.evaluate((element) => element === document.activeElement);
}

/** Fails unless the focus reaches `control`, which must then be in view and show its ring. */
async function moveFocusTo(control) {
  for (let count = 0; count < MAX_FOCUS_MOVES && !(await hasFocus(control)); count++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control.locator('> *').first()).toHaveCSS('outline-style', 'solid');
}

async function activateControl(control) {
  await moveFocusTo(control);
  await control.page().keyboard.press('Enter');
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

function getPlacedCalls(page) {
  return page.evaluate(() => phone.telecom.listRequests('call'));
}

test.beforeEach(({ openApp }) => openApp());

test('the keyboard alone reaches each main screen', async ({ page }) => {
  for (const name of ['Recents', 'Search', 'Notices']) {
    await activateControl(page.getByRole('tab', { name }));
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  for (const name of ['Emergency', 'Preferences']) {
    await activateControl(getButton(page, name));
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await activateControl(getButton(page, 'Back'));
  }
  await activateControl(page.getByRole('tab', { name: 'Dial Pad' }));
  await expect(getButton(page, 'Enter a number')).toBeVisible();
});

test('the focus reaches every key of the dial pad', async ({ page }) => {
  for (const key of '123456789*0#') await activateControl(getButton(page, key));
  await activateControl(getButton(page, 'Delete last digit'));

  await expect(getButton(page, 'Number: 123456789*0')).toBeVisible();
});

test('digits, the D-pad and the Call key call a match', async ({ page }) => {
  await activateControl(page.getByRole('tab', { name: 'Notices' }));

  await pressHardwareKeys(page, '5014');
  await activateControl(getButton(page, /^Dovid Rosenfeld/));
  await pressHardwareKeys(page, ['call']);

  expect(await getPlacedCalls(page)).toEqual(['+18455550142']);
});

test('the focus scrolls the matches', async ({ page }) => {
  await pressHardwareKeys(page, '55');
  const matches = page.getByRole('list', { name: 'Matches' }).getByRole('button');

  for (let index = 0; index < 15; index++) await moveFocusTo(matches.nth(index));

  await expect(matches.first()).not.toBeInViewport();
});

test('hiding the keypad shows more matches', async ({ page }) => {
  await pressHardwareKeys(page, '5014');

  await activateControl(getButton(page, 'Hide keypad'));

  await expect(getButton(page, /Recent$/)).toBeInViewport({ ratio: 1 });
});

test('a recent call is returned without touch', async ({ page }) => {
  await activateControl(page.getByRole('tab', { name: 'Recents' }));

  await activateControl(getButton(page, 'Call Dovid Rosenfeld'));

  expect(await getPlacedCalls(page)).toEqual(['+18455550142']);
});

test('letters find a listing, which opens and is called without touch', async ({ page }) => {
  await pressHardwareKeys(page, 'g');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('elbman');

  await activateControl(getButton(page, /^Shaindy Gelbman/));
  await activateControl(getButton(page, 'Call'));

  expect(await getPlacedCalls(page)).toEqual(['+18455550171']);
});

test('a speed dial key is assigned without touch', async ({ page }) => {
  await activateControl(getButton(page, 'Preferences'));
  await activateControl(getButton(page, /^Speed dial/));

  await activateControl(getButton(page, 'Key 9: Add a number'));
  await activateControl(getButton(page, /^Chaya Rosen/));

  await expect(getButton(page, 'Key 9: Chaya Rosen')).toBeVisible();
});

test('a sheet is used without touch', async ({ page }) => {
  await pressHardwareKeys(page, '411');

  await activateControl(getButton(page, 'Number: 411'));
  await activateControl(getButton(page, 'Add a pause'));

  await expect(getButton(page, 'Number: 411,')).toBeVisible();
});

test('the Call key calls the focused emergency number', async ({ page }) => {
  await activateControl(page.getByRole('button', { name: 'Emergency' }));
  await moveFocusTo(page.getByRole('button', { name: /^Call .*911/ }));

  await pressHardwareKeys(page, ['call']);

  await expect.poll(() => getPlacedCalls(page)).toEqual(['911']);
});

for (const [keys, expectedNumber] of [
  [['call'], '+18455550171'],
  [['6', 'call'], '4352626'],
]) {
  test(`with a match focused, the keys ${keys} call ${expectedNumber}`, async ({ page }) => {
    await pressHardwareKeys(page, '435262');
    await moveFocusTo(page.getByRole('button', { name: /^Shaindy Gelbman/ }));

    await pressHardwareKeys(page, keys);

    await expect.poll(() => getPlacedCalls(page)).toEqual([expectedNumber]);
  });
}
