import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** True inside a container that already pads its content horizontally. */
export const IsPaddedContext = createContext(false);

/** The horizontal padding that a full-width element must add for itself. */
export function useOwnGutter(): number {
  const { gutter } = useTheme();
  return useContext(IsPaddedContext) ? 0 : gutter;
}

/** Keeps its children clear of the screen's sides, with `gap` between them. */
export function Gutter({ gap, style, ...props }: ViewProps & { gap?: number }): ReactNode {
  const paddingHorizontal = useOwnGutter();
  return (
    <IsPaddedContext value>
      <View {...props} style={[{ paddingHorizontal, gap }, style]} />
    </IsPaddedContext>
  );
}
