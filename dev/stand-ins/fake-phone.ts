import { createFakeTelecom, type FakeTelecom } from '@/dev/fakeTelecom';
import type { Language } from '@/types/preferences.types';
import type { Clipboard } from '@/types/device.types';

import { createFakeAddressBook, type FakeAddressBook } from './fake-address-book';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeExternalApps, type FakeExternalApps } from './fake-external-apps';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeLocale, type FakeLocale } from './fake-locale';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import {
  createFakeRuntimePermissions,
  type FakeRuntimePermissions,
} from './fake-runtime-permissions';
import { createMemoryFiles, type MemoryFiles } from './memory-files';

/** The stand-ins that the preview and the tests share. */
export interface FakePhone {
  addressBook: FakeAddressBook;
  clipboard: Clipboard;
  externalApps: FakeExternalApps;
  files: MemoryFiles;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  locale: FakeLocale;
  network: FakeNetwork;
  notifications: FakeNotifications;
  runtimePermissions: FakeRuntimePermissions;
  telecom: FakeTelecom;
}

/** A phone on which the app has just been installed: no role, permissions, contacts or calls. */
export function createFakePhone(language: Language = 'en'): FakePhone {
  const addressBook = createFakeAddressBook();
  const files = createMemoryFiles();
  const runtimePermissions = createFakeRuntimePermissions();
  return {
    addressBook,
    clipboard: createFakeClipboard(),
    externalApps: createFakeExternalApps(),
    files,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(language),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    runtimePermissions,
    telecom: createFakeTelecom({ addressBook, files, runtimePermissions }),
  };
}

/** Grants the dialer role and every permission, as a user does during onboarding. */
export function grantFullAccess({ telecom, runtimePermissions }: FakePhone): void {
  telecom.setRole('held');
  runtimePermissions.store.setState({
    phone: 'allowed',
    callLog: 'allowed',
    contacts: 'allowed',
    notifications: 'allowed',
  });
}
