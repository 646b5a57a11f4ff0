import { startOfDay } from 'date-fns/startOfDay';

import type { CallGroup, NamedCall, RecentsItem } from '@/types/call-log.types';

/** Withheld calls may be from different people, and a missed call must not hide in another row. */
function belongsToGroup(call: NamedCall, { calls: [newestCall] }: CallGroup): boolean {
  return (
    call.numberKey !== null &&
    call.numberKey === newestCall.numberKey &&
    (call.direction === 'missed') === (newestCall.direction === 'missed')
  );
}

/** Puts `calls`, which are newest first, under day headings, and groups them within each day. */
export function buildRecentsItems(calls: readonly NamedCall[]): RecentsItem[] {
  const items: RecentsItem[] = [];
  let dayStartMs = Infinity;
  let group: CallGroup | null = null;

  for (const call of calls) {
    if (call.startedAtMs < dayStartMs) {
      dayStartMs = startOfDay(call.startedAtMs).getTime();
      items.push({ type: 'day', key: `day-${dayStartMs}`, dayStartMs });
      group = null;
    }
    if (group && belongsToGroup(call, group)) {
      group.calls.push(call);
      continue;
    }
    if (group) group.isLastOfDay = false;
    group = { type: 'calls', key: call.id, calls: [call], isLastOfDay: true };
    items.push(group);
  }
  return items;
}
