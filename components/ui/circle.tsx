import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/config/theme';

interface CircleProps extends ViewProps {
  size: number;
  backgroundColor: string;
}

/** A decorative disc that centres its children. */
export function Circle({ size, backgroundColor, style, ...props }: CircleProps): ReactNode {
  return (
    <View
      aria-hidden
      {...props}
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
