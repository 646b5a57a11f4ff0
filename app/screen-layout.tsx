import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { SheetScreenContext, type SheetScreen } from '@/components/ui/sheet';

interface ScreenLayoutProps {
  navigation: SheetScreen;
  children: ReactElement;
}

/** Confines a rendering error to its screen, so that the dial pad stays reachable. */
export function renderScreenLayout({ navigation, children }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary>
      <SheetScreenContext value={navigation}>{children}</SheetScreenContext>
    </ErrorBoundary>
  );
}
