import type { ReactNode } from 'react';

export function SpeedDialScreen(): ReactNode {
  return null;
}
