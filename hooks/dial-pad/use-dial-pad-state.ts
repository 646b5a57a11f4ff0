import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import type { DialPadState } from '@/services/dial-pad/dial-pad.service';

export function useDialPadState<Key extends keyof DialPadState>(key: Key): DialPadState[Key] {
  return useStore(useServices().dialPad.store, (state) => state[key]);
}

/** Renders again only when the field becomes empty or stops being empty. */
export function useHasNumber(): boolean {
  return useStore(useServices().dialPad.store, (state) => state.dialString !== '');
}
