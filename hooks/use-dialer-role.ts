import { useStore } from 'zustand';

import type { PermissionsState } from '@/services/permissions.service';
import type { DialerRole, SettingsScreen } from '@/types/telecom.types';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

type CallScreenSetting = Extract<SettingsScreen, 'notifications' | 'fullScreenIntent'>;

interface DialerRoleState {
  /** Null until it has been read. */
  role: DialerRole | null;
  wasRefused: boolean;
  /** The setting that is off, if calls can ring without showing a screen. */
  missingCallScreenSetting: CallScreenSetting | null;
  /** Never rejects. Resolves whether the app holds the role afterwards. */
  requestRole(): Promise<boolean>;
  openSettings(screen: SettingsScreen): void;
}

function findMissingSetting(state: PermissionsState): CallScreenSetting | null {
  if (state.role !== 'held') return null;
  if (!state.canPostCallNotifications) return 'notifications';
  return state.canUseFullScreenIntent ? null : 'fullScreenIntent';
}

export function useDialerRole(): DialerRoleState {
  const { permissions, device } = useServices();
  const runAction = useRunAction();
  const state = useStore(permissions.store);
  return {
    role: state.isLoaded ? state.role : null,
    wasRefused: state.wasRoleRefused && state.role === 'notHeld',
    missingCallScreenSetting: findMissingSetting(state),
    async requestRole() {
      await runAction('request dialer role', permissions.requestDialerRole);
      return permissions.store.getState().role === 'held';
    },
    openSettings: (screen) => runAction('open settings', () => device.telecom.openSettings(screen)),
  };
}
