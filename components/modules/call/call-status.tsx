import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { Call, CallDisconnect, DisconnectCause } from '@/types/telecom.types';
import { isFailureCause } from '@/utils/calls/call-state';

import { CallTimer } from './call-timer';
import { IconLine } from './icon-line';

const UNANSWERED_STATUSES: Partial<Record<DisconnectCause, 'missed' | 'declined'>> = {
  missed: 'missed',
  rejected: 'declined',
};

function StatusText({ children }: { children: string }): ReactNode {
  return (
    <AppText aria-live="polite" variant="heading" weight={600} color="textSecondary" isCentered>
      {children}
    </AppText>
  );
}

export function LiveCallStatus({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  if (call.state === 'disconnecting') return <StatusText>{t('call.status.ending')}</StatusText>;
  if (call.connectedAtMs === null) return <StatusText>{t('call.status.dialing')}</StatusText>;
  if (call.state !== 'holding') return <CallTimer connectedAtMs={call.connectedAtMs} />;
  return (
    <IconLine icon="pause-circle" variant="heading" color="warning">
      {t('call.status.onHold')}
    </IconLine>
  );
}

export function EndedCallStatus({ disconnect }: { disconnect: CallDisconnect }): ReactNode {
  const { t } = useTranslation();
  const { call, cause, description, disconnectedAtMs } = disconnect;

  if (isFailureCause(cause)) {
    return (
      <>
        <IconLine icon="alert-circle" variant="heading" color="warning">
          {t(`call.failure.${cause}.title`)}
        </IconLine>
        <AppText role="alert" color="textSecondary" isCentered>
          {description || t(`call.failure.${cause}.message`)}
        </AppText>
      </>
    );
  }
  return (
    <>
      <StatusText>{t(`call.status.${UNANSWERED_STATUSES[cause] ?? 'ended'}`)}</StatusText>
      {call.connectedAtMs !== null && (
        <CallTimer connectedAtMs={call.connectedAtMs} endedAtMs={disconnectedAtMs} />
      )}
    </>
  );
}
