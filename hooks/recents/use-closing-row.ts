import { useEffect, useState } from 'react';

import { DURATIONS_MS } from '@/config/theme';

interface ClosingRow<Item> {
  /** While a row closes, the items as they were before its deletion. */
  shownItems: Item[];
  closingKey: string | null;
  closeRow(key: string): void;
}

export function useClosingRow<Item>(items: Item[]): ClosingRow<Item> {
  const [closingKey, setClosingKey] = useState<string | null>(null);
  const [shownItems, setShownItems] = useState(items);
  if (closingKey === null && shownItems !== items) setShownItems(items);

  useEffect(() => {
    if (closingKey === null) return;
    const timer = setTimeout(() => setClosingKey(null), DURATIONS_MS.rowCollapse);
    return () => clearTimeout(timer);
  }, [closingKey]);

  return { shownItems, closingKey, closeRow: setClosingKey };
}
