const TERMINATOR = '\n';

export interface SubstringIndex<Item> {
  /** `text` must not contain a line break. */
  addItem(item: Item, text: string): void;
  /** The first `limit` items whose text contains `substring`, in the order they were added. */
  findItems(substring: string, limit: number): Item[];
}

/**
 * Keeps all texts in one string. Hermes has no JIT, so one native `indexOf` over thousands of texts
 * is far faster than a call for each.
 */
export function createSubstringIndex<Item>(): SubstringIndex<Item> {
  const itemsByEndOffset = new Map<number, Item>();
  let joinedText = '';

  return {
    addItem(item, text) {
      itemsByEndOffset.set(joinedText.length + text.length, item);
      joinedText += text + TERMINATOR;
    },
    findItems(substring, limit) {
      const items: Item[] = [];
      let startOffset = 0;
      while (items.length < limit && startOffset < joinedText.length) {
        const matchOffset = joinedText.indexOf(substring, startOffset);
        if (matchOffset < 0) break;
        const endOffset = joinedText.indexOf(TERMINATOR, matchOffset);
        items.push(itemsByEndOffset.get(endOffset) as Item);
        startOffset = endOffset + 1;
      }
      return items;
    },
  };
}
