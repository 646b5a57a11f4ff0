import type { ReactNode } from 'react';

export function BlockedNumbersScreen(): ReactNode {
  return null;
}
