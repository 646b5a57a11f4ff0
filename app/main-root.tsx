import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { UiRoot } from '@/components/common/ui-root';
import { OngoingCallFrame } from '@/components/modules/call/ongoing-call-frame';
import { ServicesProvider, type ServicesProviderProps } from '@/providers/services.provider';

import { RootNavigator } from './root.navigator';

/** The React root of `MainActivity`. */
export function MainRoot({ services }: Pick<ServicesProviderProps, 'services'>): ReactNode {
  return (
    <ServicesProvider services={services}>
      <UiRoot name="main" dependencies={services.device}>
        <OngoingCallFrame>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </OngoingCallFrame>
      </UiRoot>
    </ServicesProvider>
  );
}
