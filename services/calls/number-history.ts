import type { CallLogEntry, CallLogPage, CallLogPageRequest } from '@/types/call-log.types';
import { createSubstringIndex, type SubstringIndex } from '@/utils/dial-pad/substring-index';
import { getDigitForms } from '@/utils/phone/digit-forms';
import { toPartyNumber } from '@/utils/phone/match-number';

const MAX_INDEXED_CALL_COUNT = 10_000;
/** Small enough that converting one page does not delay a key press. */
const INDEX_PAGE_SIZE = 500;

/** The calls with one number. */
export interface NumberHistory {
  number: string;
  region: string | null;
  digitForms: string[];
  /** Newest first. */
  entries: CallLogEntry[];
}

function addEntry(histories: Map<string, NumberHistory>, entry: CallLogEntry): void {
  const { number, numberKey, region } = entry;
  if (!number || !numberKey) return;
  const history = histories.get(numberKey);
  if (history) {
    history.entries.push(entry);
    return;
  }
  const digitForms = getDigitForms(toPartyNumber(number, region) ?? number, region);
  histories.set(numberKey, { number, region, digitForms, entries: [entry] });
}

/** Groups the newest 10,000 calls by number, the most recently used number first. */
export async function loadNumberHistories(
  getPage: (request: CallLogPageRequest) => Promise<CallLogPage>,
): Promise<NumberHistory[]> {
  const histories = new Map<string, NumberHistory>();
  let before: CallLogEntry | undefined;
  for (let offset = 0; offset < MAX_INDEXED_CALL_COUNT; offset += INDEX_PAGE_SIZE) {
    const { entries, hasMore } = await getPage({ filter: 'all', limit: INDEX_PAGE_SIZE, before });
    entries.forEach((entry) => addEntry(histories, entry));
    if (!hasMore) break;
    before = entries.at(-1);
  }
  return [...histories.values()];
}

export function indexByDigits(histories: readonly NumberHistory[]): SubstringIndex<NumberHistory> {
  const index = createSubstringIndex<NumberHistory>();
  for (const history of histories) index.addItem(history, history.digitForms.join(' '));
  return index;
}
