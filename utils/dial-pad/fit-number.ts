export const MIN_NUMBER_FONT_SIZE = 24;

const ELLIPSIS = '…';
/** Quicksand's advance widths in em, rounded up. */
const DIGIT_WIDTH = 0.6;
const SEPARATOR_WIDTH = 0.38;
const ELLIPSIS_WIDTH = 0.7;

function getWidthInEm(text: string): number {
  const separatorCount = text.replace(/[\d+*#]/g, '').length;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

/** Shrinks `text` until it fits in `width`, then drops its start, so that the last key is visible. */
export function fitNumber(
  text: string,
  width: number,
  maxFontSize: number,
): { text: string; fontSize: number } {
  const fontSize = Math.min(maxFontSize, Math.floor(width / getWidthInEm(text)));
  if (fontSize >= MIN_NUMBER_FONT_SIZE) return { text, fontSize };

  const availableWidthInEm = width / MIN_NUMBER_FONT_SIZE - ELLIPSIS_WIDTH;
  let tail = text;
  while (tail.length > 1 && getWidthInEm(tail) > availableWidthInEm) tail = tail.slice(1);
  return { text: ELLIPSIS + tail, fontSize: MIN_NUMBER_FONT_SIZE };
}
