import type { ReactNode } from 'react';

export function DialPadScreen(): ReactNode {
  return null;
}
