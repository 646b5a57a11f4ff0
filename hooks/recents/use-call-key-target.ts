import { useEffect, useState } from 'react';

import { focusedNumberStore } from '@/store/focused-number.store';

interface FocusHandlers {
  onFocus(): void;
  onBlur(): void;
}

/** While the control that gets these handlers has the focus, the Call key dials `number`. */
export function useCallKeyTarget(number: string | null): FocusHandlers {
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    focusedNumberStore.setState({ number });
    return () => focusedNumberStore.setState({ number: null });
  }, [isFocused, number]);

  return { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
}
