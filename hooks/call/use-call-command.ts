import { useCallback } from 'react';

import { useRunAction } from '@/hooks/use-run-action';
import type { TelecomModule } from '@/types/telecom.types';
import { ignoreEndedCall } from '@/utils/calls/call-state';

import { useCallServices } from './use-call-services';

type RunCommand = (
  operation: string,
  command: (telecom: TelecomModule) => Promise<unknown>,
) => void;

/** Returns a function that runs a telecom command. A failure shows a toast. */
export function useCallCommand(): RunCommand {
  const { telecom } = useCallServices();
  const runAction = useRunAction();
  return useCallback<RunCommand>(
    (operation, command) =>
      void runAction(operation, () => command(telecom).catch(ignoreEndedCall)),
    [runAction, telecom],
  );
}
