import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallCommand } from '@/hooks/call/use-call-command';
import type { Call } from '@/types/telecom.types';

import { HandsetControl } from './call-control';

/** Declines a ringing call and ends any other. */
export function EndCallControl({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  return (
    <HandsetControl
      // A press that began on a call that has since ended must not end the next one.
      key={call.id}
      type="disconnect"
      label={t(call.state === 'ringing' ? 'call.actions.decline' : 'call.actions.end')}
      onPress={() => runCommand('end call', (telecom) => telecom.endCall(call.id))}
    />
  );
}
