import { useContext } from 'react';

import { ServicesContext } from '@/providers/services.context';
import type { Services } from '@/services/create-services';

/** Throws outside the `main` root. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
