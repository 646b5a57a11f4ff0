import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { UpdateFailure } from '@/types/updates.types';

/** Screen readers announce it when it appears. */
export function FailureMessage({ failure }: { failure: UpdateFailure }): ReactNode {
  const getFailureMessage = useFailureMessage();
  return (
    <AppText variant="caption" color="textSecondary" accessibilityLiveRegion="polite">
      {getFailureMessage(failure)}
    </AppText>
  );
}
