import type { ReactNode } from 'react';

export function CommunitiesScreen(): ReactNode {
  return null;
}
