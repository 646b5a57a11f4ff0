import { useState } from 'react';
import type { ViewStyle } from 'react-native';

import { SIZES, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface FocusRing {
  /** Undefined without the focus. */
  style: ViewStyle | undefined;
  onFocus(): void;
  onBlur(): void;
}

/** Android moves the focus only for keys, so a touch never shows the ring. */
export function useFocusRing(isInset: boolean, color: ColorName = 'primary'): FocusRing {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const style: ViewStyle = {
    outlineStyle: 'solid',
    outlineColor: colors[color],
    outlineWidth: SIZES.focusRing,
    outlineOffset: isInset ? -SIZES.focusRing : SIZES.focusRing,
  };
  return {
    style: isFocused ? style : undefined,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
