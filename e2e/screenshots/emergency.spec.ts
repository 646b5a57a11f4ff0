import { test } from '@/e2e/support/screenshot-test';

test('emergency', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ preferences: { communities: ['monsey', 'lakewood'] } });
  const openEmergency = () =>
    page.getByRole('button', { name: t('common.header.emergency'), exact: true }).click();

  await openEmergency();
  await captureScreen('emergency');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await page.evaluate(() => {
    services.listings.listEmergencyListings = () => Promise.reject(new Error('disk I/O error'));
  });
  await openEmergency();
  await page.getByText(t('emergency.failed.title')).waitFor();
  await captureScreen('emergency-database-failed');
});

test('emergency before onboarding ends', async ({ page, openApp, captureScreen, t }) => {
  await openApp({
    isFreshInstall: true,
    preparePhone: (phone) => phone.telecom.store.setState({ parsingRegions: ['IL'] }),
  });

  await page.getByRole('button', { name: t('common.header.emergency') }).click();
  await page.getByText(t('emergency.noDirectory.title')).waitFor();
  await captureScreen('emergency-no-directory');
});
