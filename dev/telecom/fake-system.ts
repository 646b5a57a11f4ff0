import type { FakeRuntimePermissions } from '@/dev/stand-ins/fake-runtime-permissions';
import type { DialerRole, DialerStatus, LaunchRequest, TelecomModule } from '@/types/telecom.types';

import type { Phone } from './phone-state';

type SystemMethods = Pick<
  TelecomModule,
  | 'getDialerStatus'
  | 'requestDialerRole'
  | 'openSettings'
  | 'openNewContactForm'
  | 'setConfiguration'
  | 'getParsingRegions'
  | 'consumeLaunchRequest'
  | 'showCallScreen'
  | 'notifyCallScreenReady'
  | 'closeCallScreen'
  | 'openDialPad'
>;

export function setRole({ store }: Phone, role: DialerRole): void {
  store.setState(({ dialerStatus }) => ({ dialerStatus: { ...dialerStatus, role } }));
}

/** Brings the `main` root to the front. */
export function requestLaunch({ store, getListeners }: Phone, launchRequest: LaunchRequest): void {
  store.setState({ launchRequest, isCallScreenVisible: false });
  getListeners('onLaunchRequested').forEach((listener) => listener());
}

/** The role, the system's settings and the two activities. */
export function createFakeSystem(
  phone: Phone,
  runtimePermissions: FakeRuntimePermissions,
): SystemMethods {
  const { store } = phone;

  store.subscribe(({ isCallScreenVisible }, previous) => {
    if (isCallScreenVisible === previous.isCallScreenVisible) return;
    for (const listener of phone.getListeners('onRootResumed')) {
      listener({ resumedRoots: [isCallScreenVisible ? 'call' : 'main'] });
    }
  });

  async function getDialerStatus(): Promise<DialerStatus> {
    const { dialerStatus } = store.getState();
    const canNotify = runtimePermissions.store.getState().notifications === 'allowed';
    return canNotify ? dialerStatus : { ...dialerStatus, canPostCallNotifications: false };
  }

  return {
    getDialerStatus,
    requestDialerRole() {
      const { shouldGrantRole, dialerStatus } = store.getState();
      if (shouldGrantRole && dialerStatus.role === 'notHeld') setRole(phone, 'held');
      return getDialerStatus();
    },
    openSettings: async (screen) => phone.recordRequest('settings', screen),
    openNewContactForm: async (number) => phone.recordRequest('newContactForm', number),
    setConfiguration: async (configuration) => store.setState({ configuration }),
    getParsingRegions: async () => store.getState().parsingRegions,
    async consumeLaunchRequest() {
      const { launchRequest } = store.getState();
      store.setState({ launchRequest: null });
      return launchRequest;
    },
    async showCallScreen() {
      store.setState(({ calls }) => ({ isCallScreenVisible: calls.length > 0 }));
    },
    notifyCallScreenReady: async () => store.setState({ isCallScreenReady: true }),
    closeCallScreen: async () => store.setState({ isCallScreenVisible: false }),
    async openDialPad() {
      if (store.getState().isLocked) return false;
      requestLaunch(phone, { screen: 'dialPad', dialString: '' });
      return true;
    },
  };
}
