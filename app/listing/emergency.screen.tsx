import type { ReactNode } from 'react';

export function EmergencyScreen(): ReactNode {
  return null;
}
