import { test } from '@/e2e/support/screenshot-test';
import { swipeRow } from '@/e2e/support/swipe';

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('recent calls', async ({ page, openApp, captureScreen, t, locale }) => {
  await openApp();
  await selectTab(page, t('common.tabs.recents'));
  for (const filter of ['incoming', 'outgoing', 'missed', 'all']) {
    await selectTab(page, t(`recents.filters.${filter}`));
    await captureScreen(`recents-${filter}`);
  }

  const unknownRow = page.getByRole('button', { name: /555-0149.,/ });
  await swipeRow(unknownRow, locale === 'he-IL' ? 100 : -100);
  await captureScreen('recents-swiping');
  await page.getByRole('button', { name: t('recents.actions.delete') }).click();
  await captureScreen('recents-deleted');
  await page.getByRole('button', { name: t('common.undo') }).click();

  await unknownRow.click();
  await captureScreen('recents-sheet-bare-number');
  await page.keyboard.press('Escape');

  await selectTab(page, t('recents.filters.missed'));
  const names = { group: 'Zeidy', withheld: t('call.party.restricted'), foreign: '\u2066+44' };
  for (const [state, name] of Object.entries(names)) {
    await page.getByRole('button', { name: t('recents.actions.showOptions', { name }) }).click();
    await captureScreen(`recents-sheet-${state}`);
    await page.keyboard.press('Escape');
  }
});

test('no recent calls to show', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ preparePhone: (phone) => phone.telecom.setCallHistory([]) });
  await selectTab(page, t('common.tabs.recents'));
  await captureScreen('recents-state-empty');

  await page.evaluate(() => phone.telecom.store.setState({ failingMethods: ['queryCallLog'] }));
  await selectTab(page, t('recents.filters.missed'));
  await captureScreen('recents-state-failed');

  await page.evaluate(() => {
    phone.telecom.queryCallLog = () => new Promise(() => {});
  });
  await selectTab(page, t('recents.filters.all'));
  await captureScreen('recents-state-loading');

  await page.evaluate(() => {
    phone.runtimePermissions.store.setState({ callLog: 'denied' });
    return services.permissions.refreshStatuses();
  });
  await captureScreen('recents-state-denied');

  await page.evaluate(() => {
    phone.telecom.setRole('notHeld');
    return services.permissions.refreshStatuses();
  });
  await captureScreen('recents-state-directory-only');
});

test('blocked numbers', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await page.getByRole('button', { name: t('common.header.preferences') }).click();
  await page.getByRole('button', { name: t('recents.blocking.title') }).click();
  await captureScreen('blocked-numbers-empty');

  const field = page.getByRole('textbox', { name: t('recents.blocking.form.label') });
  for (const number of ['+442079460958', '8455550171', '9175550149', '917 555 0149']) {
    await field.fill(number);
    await field.press('Enter');
  }
  await captureScreen('blocked-numbers-list');

  await page.evaluate(() => {
    phone.telecom.setRole('notHeld');
    return services.permissions.refreshStatuses();
  });
  await captureScreen('blocked-numbers-unavailable');
});
