import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/hooks/use-services';
import type { CallLogEntry } from '@/types/call-log.types';

/** The newest `limit` calls with any of `numbers`. */
export function useCallsWithNumbers(numbers: readonly string[], limit: number): CallLogEntry[] {
  const { callLog } = useServices();
  return useStore(
    callLog.store,
    useShallow(() => callLog.findCallsWithNumbers(numbers, limit)),
  );
}
