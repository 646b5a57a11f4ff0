import { test } from '@/e2e/support/screenshot-test';
import { openBusiness, openResult, searchFor } from '@/e2e/support/search';

test('listing detail', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  const getButton = (key, options?) =>
    page.getByRole('button', { name: t(key, options), exact: true });

  await searchFor(page, 'Zeidy');
  await openResult(page, 'Zeidy');
  await captureScreen('listing-contact-photo');
  await getButton('common.back').click();

  await searchFor(page, 'Miriam Adler');
  await openResult(page, 'Miriam Adler');
  await getButton('listing.block', { count: 1 }).scrollIntoViewIfNeeded();
  await captureScreen('listing-contact-scrolled');
  await getButton('common.back').click();

  await searchFor(page, 'Rosenfeld');
  await openResult(page, 'Dovid Rosenfeld|דוד רוזנפלד');
  await captureScreen('listing-residential');
  await getButton('common.back').click();

  await openBusiness(page, 'Golden Crust Bakery');
  await getButton('listing.addFavourite').click();
  await captureScreen('listing-business');

  await page.evaluate(async () => {
    const phones = [{ number: '(845) 555-0126', label: 'work' as const }];
    await phone.addressBook.createContact({
      company: 'Bakery',
      phones,
      emails: [],
      addresses: [],
      websites: [],
    });
    await services.contacts.reloadContacts();
  });
  await getButton('listing.export.action').click();
  await getButton('listing.export.merge').waitFor();
  await captureScreen('listing-merge');

  await getButton('listing.export.merge').click();
  await captureScreen('listing-exported');

  await getButton('listing.block', { count: 3 }).click();
  await getButton('listing.map').scrollIntoViewIfNeeded();
  await page.evaluate(() => phone.externalApps.store.setState({ areAppsInstalled: false }));
  await getButton('listing.map').click();
  await captureScreen('listing-blocked-no-app');
  await page.getByRole('alert').waitFor({ state: 'hidden' });

  await page.evaluate(async () => {
    phone.runtimePermissions.store.setState({ contacts: 'blocked' });
    await services.permissions.refreshStatuses();
  });
  await getButton('listing.export.action').click();
  await captureScreen('listing-contacts-denied');
  await getButton('common.cancel').click();

  await page.evaluate(() => services.directory.removeCommunity('monsey'));
  await page.getByText(t('listing.missingListing.title')).waitFor();
  await captureScreen('listing-removed');
});

test('copying on a keypad phone', async ({ page, openApp, captureScreen, t }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp();
  await openBusiness(page, 'Golden Crust Bakery');
  const copyButton = page.getByRole('button', { name: t('listing.copy'), exact: true });

  await copyButton.scrollIntoViewIfNeeded();
  await captureScreen('listing-copy-button');
  await copyButton.click();
  await captureScreen('listing-copy-sheet');
});
