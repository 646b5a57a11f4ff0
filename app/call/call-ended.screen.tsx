import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CallControl,
  CallControlRow,
  HandsetControl,
} from '@/components/modules/call/call-control';
import { CallHeader } from '@/components/modules/call/call-header';
import { CallLayout } from '@/components/modules/call/call-layout';
import { EndedCallStatus } from '@/components/modules/call/call-status';
import { useCallCommand } from '@/hooks/call/use-call-command';
import type { CallDisconnect } from '@/types/telecom.types';
import { isFailureCause } from '@/utils/calls/call-state';

/** Shows from the end of the last call until the telecom module closes the call screen. */
export function CallEndedScreen({ disconnect }: { disconnect: CallDisconnect }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  const redialNumber = isFailureCause(disconnect.cause) ? disconnect.call.number : null;

  const controls = (
    <CallControlRow isSpread={redialNumber !== null}>
      <CallControl
        icon="close"
        label={t('common.close')}
        onPress={() => runCommand('close call screen', (telecom) => telecom.closeCallScreen())}
      />
      {redialNumber !== null && (
        <HandsetControl
          type="connect"
          label={t('call.actions.callAgain')}
          onPress={() =>
            runCommand('place call', (telecom) =>
              telecom.placeCall(redialNumber, disconnect.call.caller),
            )
          }
        />
      )}
    </CallControlRow>
  );

  return (
    <CallLayout controls={controls}>
      <CallHeader call={disconnect.call}>
        <EndedCallStatus disconnect={disconnect} />
      </CallHeader>
    </CallLayout>
  );
}
