import { useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';

import { SIZES, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

type FocusHandlers = Pick<ViewProps, 'onFocus' | 'onBlur'>;

interface FocusRingOptions extends FocusHandlers {
  isInset: boolean;
  color?: ColorName;
}

interface FocusRing {
  /** Undefined without the focus. */
  style: ViewStyle | undefined;
  /** These also call the handlers in the options. */
  handlers: FocusHandlers;
}

/** Android moves the focus only for keys, so a touch never shows the ring. */
export function useFocusRing({
  isInset,
  color = 'primary',
  onFocus,
  onBlur,
}: FocusRingOptions): FocusRing {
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
    handlers: {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
