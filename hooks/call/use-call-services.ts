import { useContext } from 'react';

import { CallContext, type CallServices } from '@/providers/call.context';

/** Throws outside the `call` root. */
export function useCallServices(): CallServices {
  const services = useContext(CallContext);
  if (!services) throw new Error('useCallServices was called outside CallContext');
  return services;
}
