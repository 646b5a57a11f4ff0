import { useConnection } from './use-connection';

export function useIsOnline(): boolean {
  return useConnection() !== 'none';
}
