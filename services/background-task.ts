import type { Services } from './create-services';

/** Runs hourly, possibly with no screen mounted: refreshes notices, and directories once a day. */
export async function runBackgroundTask({
  preferences,
  notices,
  updates,
  telecomConfiguration,
}: Services): Promise<void> {
  await preferences.loadPreferences();
  await notices.refreshNotices('automatic');
  await updates.runScheduledUpdate();
  await telecomConfiguration.sendConfiguration();
}
