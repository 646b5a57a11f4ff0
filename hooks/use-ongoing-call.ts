import { useStore } from 'zustand';

import type { Call } from '@/types/telecom.types';
import { getPrimaryCall } from '@/utils/calls/call-state';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

interface OngoingCall {
  call: Call | null;
  returnToCall(): void;
}

/** The primary call, as the `main` root sees it. */
export function useOngoingCall(): OngoingCall {
  const { calls, device } = useServices();
  const runAction = useRunAction();
  return {
    call: useStore(calls.store, getPrimaryCall),
    returnToCall: () => void runAction('show call screen', () => device.telecom.showCallScreen()),
  };
}
