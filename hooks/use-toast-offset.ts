import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToastState } from './use-toast';

/** Raises toasts above a bottom bar of `height` while the calling screen is focused. */
export function useToastOffset(height: number): void {
  const isFocused = useIsFocused();
  const setBottomOffset = useToastState((state) => state.setBottomOffset);

  useEffect(() => {
    if (!isFocused) return;
    setBottomOffset(height);
    return () => setBottomOffset(0);
  }, [isFocused, height, setBottomOffset]);
}
