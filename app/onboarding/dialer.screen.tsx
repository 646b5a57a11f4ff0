import type { ReactNode } from 'react';

export function DialerScreen(): ReactNode {
  return null;
}
