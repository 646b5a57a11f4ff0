import { typeNumber } from './support/dial-pad';
import { openBusiness, searchFor, selectBusinessSide } from './support/search';
import { expect, test } from './support/test';

const MIN_TARGET_DP = 48;

const SCREENS = {
  'Dial Pad': async (page) => {
    await typeNumber(page, '5014');
    await page.getByText('Dovid Rosenfeld').waitFor();
  },
  Recents: async (page) => {
    await page.getByRole('tab', { name: 'Recents' }).click();
    await page.getByText('Dovid Rosenfeld').first().waitFor();
  },
  Search: async (page) => {
    await searchFor(page, 'challah');
    await selectBusinessSide(page);
    await page.getByText('Golden Crust Bakery').waitFor();
  },
  'Listing Detail': async (page) => {
    await openBusiness(page, 'Golden Crust Bakery');
    await page.getByText('Export to contacts').waitFor();
  },
  Notices: async (page) => {
    await page.getByRole('tab', { name: 'Notices' }).click();
    await page.getByText('Community blood drive').waitFor();
  },
  Emergency: async (page) => {
    await page.getByRole('button', { name: 'Emergency' }).click();
    await page.getByText('Volunteer Ambulance').waitFor();
  },
  Preferences: async (page) => {
    await page.getByRole('button', { name: 'Preferences' }).click();
    await page.getByText('Storage used').waitFor();
  },
  Communities: async (page) => {
    await SCREENS.Preferences(page);
    await page.getByRole('button', { name: /^Communities/ }).click();
    await page.getByText('Baltimore').waitFor();
  },
  'Incoming Call': async (page) => {
    await page.evaluate(() => phone.telecom.ring('+18455550142'));
    await page.getByText('Dovid Rosenfeld').first().waitFor({ state: 'attached' });
  },
  'In-Call': async (page) => {
    await SCREENS['Incoming Call'](page);
    await page.getByRole('button', { name: /^Answer/ }).click();
    await page.getByText('Mute').waitFor();
  },
};

/** Returns every visible element that can take the focus. */
function readControls(page) {
  return page.locator('body :is(button, input, [tabindex="0"]):visible').evaluateAll((elements) =>
    elements.map((element) => ({
      role: element.role ?? element.type ?? '',
      name: element.ariaLabel ?? element.innerText,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
}

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`every control of ${screenName} has a role, a label and a 48 dp target`, async ({
    page,
    openApp,
  }) => {
    await openApp();
    await openScreen(page);

    const controls = await readControls(page);

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(
        ({ role, name, size }) => !role || !/[\p{L}\d*#]/u.test(name) || size < MIN_TARGET_DP,
      ),
    ).toEqual([]);
  });
}
