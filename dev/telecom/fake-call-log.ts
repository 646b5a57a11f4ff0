import type { FakeRuntimePermissions } from '@/dev/stand-ins/fake-runtime-permissions';
import type { CallLogQuery, CallLogRow, TelecomModule } from '@/types/telecom.types';
import { CALL_TYPES } from '@/utils/calls/call-log-entry';

import { createTelecomError, type Phone } from './phone-state';

const MAX_QUERY_LIMIT = 10_000;

type CallLogMethods = Pick<
  TelecomModule,
  'queryCallLog' | 'deleteCallLogEntries' | 'getNewMissedCallCount' | 'markMissedCallsRead'
>;

function matchesQuery(row: CallLogRow, { types, before }: CallLogQuery): boolean {
  if (types && !types.includes(row.type)) return false;
  if (!before || row.startedAtMs < before.startedAtMs) return true;
  return row.startedAtMs === before.startedAtMs && Number(row.id) < Number(before.id);
}

function isNewMissedCall(row: CallLogRow): boolean {
  return row.isNew && row.type === CALL_TYPES.missed;
}

export function createFakeCallLog(
  { store, getListeners }: Phone,
  runtimePermissions: FakeRuntimePermissions,
): CallLogMethods {
  let isObserving = false;

  store.subscribe((state, previousState) => {
    if (!isObserving || state.callLog === previousState.callLog) return;
    getListeners('onCallLogChanged').forEach((listener) => listener());
  });

  function readRows(): CallLogRow[] {
    if (runtimePermissions.store.getState().callLog !== 'allowed') {
      throw createTelecomError('ERR_PERMISSION_DENIED', 'READ_CALL_LOG is not granted');
    }
    isObserving = true;
    return store.getState().callLog;
  }

  return {
    async queryCallLog(query) {
      if (query.limit < 1 || query.limit > MAX_QUERY_LIMIT) {
        throw createTelecomError('ERR_INVALID_ARGUMENT', `limit ${query.limit} is out of range`);
      }
      return readRows()
        .filter((row) => matchesQuery(row, query))
        .slice(0, query.limit);
    },
    async deleteCallLogEntries(entryIds) {
      store.setState({ callLog: readRows().filter(({ id }) => !entryIds.includes(id)) });
    },
    getNewMissedCallCount: async () => readRows().filter(isNewMissedCall).length,
    async markMissedCallsRead() {
      const rows = readRows();
      if (!rows.some(isNewMissedCall)) return;
      const callLog = rows.map((row) => (isNewMissedCall(row) ? { ...row, isNew: false } : row));
      store.setState({ callLog });
    },
  };
}
