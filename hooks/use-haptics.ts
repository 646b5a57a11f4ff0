import { createContext, useContext } from 'react';

import type { Haptics } from '@/types/device.types';

export const HapticsContext = createContext<Haptics | null>(null);

/** Throws outside `UiRoot`. */
export function useHaptics(): Haptics {
  const haptics = useContext(HapticsContext);
  if (!haptics) throw new Error('useHaptics was called outside UiRoot');
  return haptics;
}
