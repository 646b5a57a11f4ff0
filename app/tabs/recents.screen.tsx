import type { ReactNode } from 'react';

export function RecentsScreen(): ReactNode {
  return null;
}
