import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/common/error-boundary';

/** Confines a rendering error to its screen, so that the dial pad stays reachable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
