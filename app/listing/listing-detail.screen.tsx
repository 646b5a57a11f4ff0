import type { ReactNode } from 'react';

export function ListingDetailScreen(): ReactNode {
  return null;
}
