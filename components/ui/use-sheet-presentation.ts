import { useEffect, useState } from 'react';

import { DURATIONS_MS } from '@/config/theme';

interface SheetPresentation<Props> {
  /** The latest props that had `isOpen` set. */
  props: Props;
  /** Changes when the sheet reopens before its exit animation ends. */
  key: number;
  isClosing: boolean;
}

/** Keeps a sheet and its last content mounted during the exit animation. Null once it has ended. */
export function useSheetPresentation<Props extends { isOpen: boolean }>(
  props: Props,
): SheetPresentation<Props> | null {
  const [presentation, setPresentation] = useState<SheetPresentation<Props> | null>(null);
  const isClosing = presentation?.isClosing ?? false;

  if (props.isOpen && presentation?.props !== props) {
    const key = (presentation?.key ?? 0) + (isClosing ? 1 : 0);
    setPresentation({ props, key, isClosing: false });
  } else if (!props.isOpen && presentation && !isClosing) {
    setPresentation({ ...presentation, isClosing: true });
  }

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setPresentation(null), DURATIONS_MS.sheetExit);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return presentation;
}
