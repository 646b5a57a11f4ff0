import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpdateFailure } from '@/types/updates.types';

import { useServices } from './use-services';

/** Returns a function that words a failure's cause and remedy for the user. */
export function useFailureMessage(): (failure: UpdateFailure) => string {
  const { t } = useTranslation();
  const { host } = useServices().device.backend;
  return useCallback((failure) => t(`communities.failures.${failure}`, { host }), [t, host]);
}
