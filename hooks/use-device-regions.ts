import { useStore } from 'zustand';

import { useServices } from './use-services';

/** The network, SIM and locale countries, in that order. */
export function useDeviceRegions(): string[] {
  return useStore(useServices().regions.store, (state) => state.deviceRegions);
}
