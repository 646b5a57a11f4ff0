import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { MAX_CONTROL_FONT_SCALE } from '@/config/theme';
import type { Call, CallDisconnect, DisconnectCause } from '@/types/telecom.types';
import { getCallStatus, isFailureCause } from '@/utils/calls/call-state';

import { CallTimer } from './call-timer';
import { IconLine } from './icon-line';

/** The size of the timer, whose position a status takes. */
const STATUS_TEXT = { variant: 'heading', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;

const UNANSWERED_STATUSES: Partial<Record<DisconnectCause, 'missed' | 'declined'>> = {
  missed: 'missed',
  rejected: 'declined',
};

function StatusText({ children }: { children: string }): ReactNode {
  return (
    <AppText
      accessibilityLiveRegion="polite"
      {...STATUS_TEXT}
      weight={600}
      color="textSecondary"
      isCentered
    >
      {children}
    </AppText>
  );
}

export function LiveCallStatus({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const status = getCallStatus(call);
  if (status === 'ongoing' && call.connectedAtMs !== null) {
    return <CallTimer connectedAtMs={call.connectedAtMs} />;
  }
  if (status !== 'onHold') return <StatusText>{t(`call.status.${status}`)}</StatusText>;
  return (
    <IconLine icon="pause-circle" {...STATUS_TEXT} color="warning">
      {t('call.status.onHold')}
    </IconLine>
  );
}

export function EndedCallStatus({ disconnect }: { disconnect: CallDisconnect }): ReactNode {
  const { t } = useTranslation();
  const { call, cause, description, label, disconnectedAtMs } = disconnect;

  if (isFailureCause(cause)) {
    // The label of a busy line would only repeat the title.
    const systemText = description ?? (cause === 'busy' ? null : label);
    return (
      <>
        <IconLine icon="alert-circle" {...STATUS_TEXT} color="warning">
          {t(`call.failure.${cause}.title`)}
        </IconLine>
        <AppText role="alert" color="textSecondary" isCentered>
          {systemText ?? t(`call.failure.${cause}.message`)}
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
