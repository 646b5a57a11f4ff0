import { createContext, useContext, useEffect, useState } from 'react';

import type { RootName, TelecomModule } from '@/types/telecom.types';

export const IsRootInFrontContext = createContext(true);

/**
 * False while the other React root's activity is the current one. React Native attaches a `Modal`
 * and the status bar style to that activity, which may be the call screen over the lock screen.
 */
export function useIsRootInFront(): boolean {
  return useContext(IsRootInFrontContext);
}

/** Returns the value of `IsRootInFrontContext` for the root `name`. */
export function useRootResumption(telecom: TelecomModule, name: RootName): boolean {
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => {
    const subscription = telecom.addListener('onRootResumed', ({ resumedRoots }) =>
      setIsInFront(resumedRoots.includes(name)),
    );
    return () => subscription.remove();
  }, [name, telecom]);
  return isInFront;
}
