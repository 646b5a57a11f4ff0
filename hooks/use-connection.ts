import { useStore } from 'zustand';

import type { ConnectionType } from '@/types/network.types';

import { useServices } from './use-services';

export function useConnection(): ConnectionType {
  return useStore(useServices().connectivity.store, ({ connection }) => connection);
}
