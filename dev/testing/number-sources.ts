import type { PastCall } from '@/dev/telecom/sample-call-history';
import type { Contact } from '@/types/contact.types';
import type { Unsubscribe } from '@/types/device.types';
import type { PublishedListing } from '@/types/directory.types';
import type { Sqlite } from '@/types/sqlite.types';

import { createTestApp, type TestApp, type TestAppOptions } from './test-app';

export interface NumberSources {
  contacts?: Contact[];
  calls?: PastCall[];
  /** Replaces Monsey's featured listings. */
  listings?: PublishedListing[];
}

export const UNAVAILABLE_SQLITE: Sqlite = {
  openConnection: () => Promise.reject(new Error('unable to open database file')),
  deleteDatabase: async () => {},
};

const subscriptions: Unsubscribe[] = [];
afterEach(() => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()));

export function addNumberSources({ phone, backend }: TestApp, sources: NumberSources): void {
  phone.addressBook.store.setState({ contacts: sources.contacts ?? [] });
  phone.telecom.setCallHistory(sources.calls ?? []);
  if (sources.listings) backend.publishVersion('monsey', sources.listings);
}

/** Starts the services that name numbers, and resolves once their sources have loaded. */
export async function startNumberServices(
  options: NumberSources & TestAppOptions = {},
): Promise<TestApp> {
  const app = await createTestApp(options);
  const { callerId, callLog, contacts, permissions, regions, updates } = app.services;
  addNumberSources(app, options);
  await permissions.refreshStatuses();
  subscriptions.push(regions.start(), contacts.start(), callerId.start(), callLog.start());
  const historyLoad = new Promise<void>((resolve) => {
    callLog.store.subscribe((state, previousState) => {
      if (state.recentNumbers !== previousState.recentNumbers) resolve();
    });
  });
  if (app.services.device.sqlite !== UNAVAILABLE_SQLITE) await updates.runScheduledUpdate();
  await Promise.all([historyLoad, contacts.waitUntilLoaded()]);
  return app;
}
