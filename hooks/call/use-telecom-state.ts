import { useStore } from 'zustand';

import type { TelecomState } from '@/types/telecom.types';

import { useCallServices } from './use-call-services';

export function useTelecomState(): TelecomState {
  return useStore(useCallServices().calls.store);
}
