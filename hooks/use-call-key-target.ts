import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { callKeyStore } from '@/store/call-key.store';

interface FocusHandlers {
  onFocus(): void;
  onBlur(): void;
}

/**
 * While the control that gets these handlers has the focus, the Call key runs `placeCall`.
 * A change of `resetKey` ends that, until the control is focused again.
 */
export function useCallKeyTarget(placeCall: (() => void) | null, resetKey = ''): FocusHandlers {
  const navigation = useNavigation();
  const [focusKey, setFocusKey] = useState<string | null>(null);
  const isFocused = focusKey === resetKey;

  useEffect(() => {
    if (!isFocused || !placeCall) return;
    callKeyStore.setState({ target: { placeCall, isScreenFocused: navigation.isFocused } });
    return () => callKeyStore.setState({ target: null });
  }, [isFocused, navigation, placeCall]);

  return { onFocus: () => setFocusKey(resetKey), onBlur: () => setFocusKey(null) };
}
