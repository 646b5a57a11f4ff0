import type { TelecomModule } from '@/types/telecom.types';

import { createCallRegistry } from './telecom/call-registry';
import { createFakeBlockedNumbers } from './telecom/fake-blocked-numbers';
import { createFakeCallCommands } from './telecom/fake-call-commands';
import { createFakeCallLog } from './telecom/fake-call-log';
import {
  createFakeCallerId,
  type CallerIdSources,
  type FakeCallerId,
} from './telecom/fake-caller-id';
import { createFakeDialing } from './telecom/fake-dialing';
import { createFakeSystem } from './telecom/fake-system';
import { createPhone, type Phone, type TelecomMethodName } from './telecom/phone-state';
import { createTelecomDriver, type TelecomDriver } from './telecom/telecom-driver';
import { publishTelecomState } from './telecom/telecom-state';

type TelecomMethods = Pick<TelecomModule, TelecomMethodName>;

export interface FakeTelecom extends TelecomModule, TelecomDriver {
  store: Phone['store'];
  snapshotStore: FakeCallerId['snapshotStore'];
}

/** Makes each of `methods` reject while its name is in the phone's `failingMethods`. */
function injectFailures(methods: TelecomMethods, { store }: Phone): TelecomMethods {
  const entries = Object.entries(methods).map(([name, method]) => [
    name,
    async (...parameters: unknown[]) => {
      const isFailing = store.getState().failingMethods.some((failing) => failing === name);
      if (isFailing) throw new Error(`${name} is in failingMethods`);
      return Reflect.apply(method, undefined, parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

/** Stands in for `modules/telecom` and for the parts of Android behind it. */
export function createFakeTelecom(sources: CallerIdSources): FakeTelecom {
  const phone = createPhone();
  const callerId = createFakeCallerId(phone, sources);
  const registry = createCallRegistry(phone, callerId);
  const getTelecomState = publishTelecomState(phone);

  const methods: TelecomMethods = {
    getTelecomState: async () => getTelecomState(),
    ...callerId.methods,
    ...createFakeSystem(phone, sources.runtimePermissions),
    ...createFakeDialing(phone, registry),
    ...createFakeCallCommands(phone, registry),
    ...createFakeCallLog(phone, sources.runtimePermissions),
    ...createFakeBlockedNumbers(phone),
  };

  return {
    ...injectFailures(methods, phone),
    ...createTelecomDriver(phone, registry),
    addListener: phone.addListener,
    store: phone.store,
    snapshotStore: callerId.snapshotStore,
  };
}
