import { expect, test } from '@/e2e/support/screenshot-test';
import { searchFor, selectBusinessSide } from '@/e2e/support/search';

const preferences = { communities: ['monsey', 'lakewood', 'antwerp', 'jerusalem'] };

function addFavourites(page) {
  return page.evaluate(async () => {
    const numbers = ['+18455550142', '+18455550126', '+18455550171', '+18455550185'];
    for (const [match] of (await services.listings.findListingsByNumbers(numbers)).values()) {
      await services.favourites.setFavourite(match.listing.id, true);
    }
  });
}

test('search', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ preferences });
  await addFavourites(page);
  const findHeading = (key) => page.getByRole('heading', { name: t(key), exact: true }).waitFor();

  await searchFor(page, '');
  await findHeading('search.browseByType');
  await captureScreen('search-idle');

  await searchFor(page, 'rosen');
  await findHeading('search.groups.directory');
  await captureScreen('search-residential');

  await searchFor(page, 'rozenfeld');
  await findHeading('search.groups.similar');
  await captureScreen('search-similar-only');

  await searchFor(page, '555 014');
  await findHeading('search.groups.contacts');
  await captureScreen('search-number');

  await searchFor(page, 'qqqxx');
  await findHeading('search.noResults.title');
  await captureScreen('search-no-results');

  await searchFor(page, 'rugelach');
  await findHeading('search.suggestions.business.title');
  await captureScreen('search-other-side');

  await searchFor(page, 'challah');
  await selectBusinessSide(page);
  await page.getByRole('checkbox', { name: 'Bakery' }).click();
  await captureScreen('search-business');

  await page
    .getByRole('button', { name: t('search.communityFilter.label', { value: '' }) })
    .click();
  await captureScreen('search-community-filter');

  await page.getByRole('radio', { name: t('search.communityFilter.all') }).click();
  await searchFor(page, 'rugelach');
  await captureScreen('search-download-needed');

  await searchFor(page, '');
  await page.getByRole('tab', { name: t('common.listingKinds.residential') }).click();
  await page.getByRole('button', { name: t('search.allTypes') }).click();
  await captureScreen('search-business-types');
  await page.keyboard.press('Escape');

  await searchFor(page, '555');
  const limitNotice = page.getByText(t('search.limit', { limit: 200 }));
  await expect(async () => {
    await limitNotice.scrollIntoViewIfNeeded();
    await captureScreen('search-limit');
    await expect(limitNotice).toBeInViewport({ timeout: 100 });
  }).toPass();

  await searchFor(page, '');
  await page.evaluate(() => {
    services.listings.searchListings = () => new Promise(() => {});
  });
  await searchFor(page, 'gelb');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('search-loading');

  await page.evaluate(() => {
    services.listings.searchListings = () => Promise.reject(new Error('disk I/O error'));
  });
  await searchFor(page, 'gelbman');
  await findHeading('search.failed.title');
  await captureScreen('search-failed');
});

test('search without contacts', async ({ page, openApp, captureScreen, t }) => {
  await openApp({
    preparePhone: (phone) => phone.runtimePermissions.store.setState({ contacts: 'denied' }),
  });

  await searchFor(page, 'rosenfeld');
  await page.getByText(t('search.contactsDenied.title')).waitFor();
  await captureScreen('search-contacts-denied');

  await page.getByRole('button', { name: /18 Alder Lane/ }).focus();
  await page.keyboard.press('Shift');
  await captureScreen('search-focus-ring');

  await page.evaluate(() => services.directory.removeCommunity('monsey'));
  await page.getByText(t('search.noDirectory.title')).waitFor();
  await captureScreen('search-no-directory');
});

test('search without a community', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ preferences: { communities: [] }, shouldWaitForDirectory: false });

  await searchFor(page, '');
  await page.getByText(t('search.noDirectory.title')).waitFor();
  await captureScreen('search-no-community');
});
