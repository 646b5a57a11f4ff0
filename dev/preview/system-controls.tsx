import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePhone } from '@/dev/stand-ins/fake-phone';
import type { PermissionName } from '@/types/permissions.types';

import { PanelSelect } from './panel-select';

const PERMISSION_NAMES: PermissionName[] = ['phone', 'callLog', 'contacts', 'notifications'];

export function SystemControls({ phone }: { phone: FakePhone }): ReactNode {
  const { connection } = useStore(phone.network.store);
  const role = useStore(phone.telecom.store, (state) => state.dialerStatus.role);
  const permissions = useStore(phone.runtimePermissions.store);

  /** The user leaves the app for Android's Settings, makes `change` and returns. */
  function changeInSettings(change: () => void): void {
    phone.lifecycle.setForeground(false);
    change();
    phone.lifecycle.setForeground(true);
  }

  return (
    <fieldset>
      <legend>Android settings</legend>
      <PanelSelect
        label="Network"
        value={connection}
        options={['wifi', 'cellular', 'none']}
        onChange={phone.network.setConnection}
      />
      <PanelSelect
        label="Dialer role"
        value={role}
        options={['held', 'notHeld', 'unavailable']}
        onChange={(value) => changeInSettings(() => phone.telecom.setRole(value))}
      />
      {PERMISSION_NAMES.map((name) => (
        <PanelSelect
          key={name}
          label={`Permission: ${name}`}
          value={permissions[name]}
          options={['notRequested', 'allowed', 'denied', 'blocked']}
          onChange={(value) =>
            changeInSettings(() => phone.runtimePermissions.store.setState({ [name]: value }))
          }
        />
      ))}
    </fieldset>
  );
}
