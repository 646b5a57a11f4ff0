import type { StoreApi } from 'zustand/vanilla';

import { DATABASE_CACHE_NAME } from '@/dev/stand-ins/database-cache';
import { createFakePhone, type FakePhone } from '@/dev/stand-ins/fake-phone';
import { SAMPLE_CONTACTS } from '@/dev/stand-ins/sample-contacts';
import { SAMPLE_CALL_HISTORY } from '@/dev/telecom/sample-call-history';

function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = `phone.${name}`;
  const saveState = (): void => localStorage.setItem(key, JSON.stringify(store.getState()));
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  addEventListener('pagehide', saveState);
}

/** A phone with sample contacts and calls, whose state survives a page reload. */
export function createPreviewPhone(): FakePhone {
  const phone = createFakePhone(navigator.language.startsWith('he') ? 'he' : 'en');
  phone.addressBook.store.setState({ contacts: SAMPLE_CONTACTS });
  phone.telecom.setCallHistory(SAMPLE_CALL_HISTORY);
  dispatchEvent(new CustomEvent('phonecreated', { detail: phone }));

  persistStore('addressBook', phone.addressBook.store);
  persistStore('network', phone.network.store);
  persistStore('notifications', phone.notifications.store);
  persistStore('permissions', phone.runtimePermissions.store);
  persistStore('telecom', phone.telecom.store);
  persistStore('snapshot', phone.telecom.snapshotStore);
  phone.locale.restartApp = async () => location.reload();
  return phone;
}

/** Reloads the page as a fresh install. */
export async function resetPreviewPhone(): Promise<void> {
  await caches.delete(DATABASE_CACHE_NAME);
  // Runs after the listeners that save the stores.
  addEventListener('pagehide', () => localStorage.clear());
  location.reload();
}
