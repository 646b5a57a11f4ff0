import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallCommand } from '@/hooks/call/use-call-command';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import { useToast } from '@/hooks/use-toast';
import type { Call } from '@/types/telecom.types';
import { canSendTones } from '@/utils/calls/call-state';

import { AudioRouteControl } from './audio-route-control';
import { CallControl, CallControlRow } from './call-control';
import { ConferenceControl } from './conference-control';
import { EndCallControl } from './end-call-control';

function MuteControl({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { isMuted } = useTelecomState();
  const runCommand = useCallCommand();
  return (
    <CallControl
      icon={isMuted ? 'mic-off' : 'mic-off-outline'}
      label={t(isMuted ? 'call.actions.muted' : 'call.actions.mute')}
      isOn={isMuted}
      disabled={!isMuted && !call.capabilities.includes('mute')}
      onPress={() => runCommand('mute call', (telecom) => telecom.setMicrophoneMuted(!isMuted))}
    />
  );
}

function HoldControl({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  const isHeld = call.state === 'holding';
  return (
    <CallControl
      icon={isHeld ? 'play' : 'pause-outline'}
      label={t(isHeld ? 'call.actions.resume' : 'call.actions.hold')}
      isOn={isHeld}
      disabled={!isHeld && !call.capabilities.includes('hold')}
      onPress={() => runCommand('hold call', (telecom) => telecom.setCallHeld(call.id, !isHeld))}
    />
  );
}

function SwapControl({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  return (
    <CallControl
      icon="swap-vertical-outline"
      label={t('call.actions.swap')}
      onPress={() => runCommand('swap calls', (telecom) => telecom.swapCalls(call.id))}
    />
  );
}

function MergeControl({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  return (
    <CallControl
      icon="git-merge-outline"
      label={t('call.actions.merge')}
      onPress={() => runCommand('merge calls', (telecom) => telecom.mergeCalls(call.id))}
    />
  );
}

function AddCallControl(): ReactNode {
  const { t } = useTranslation();
  const { canAddCall } = useTelecomState();
  const { showToast } = useToast();
  const runCommand = useCallCommand();

  function openDialPad(): void {
    runCommand('open dial pad', async (telecom) => {
      const isUnlocked = await telecom.openDialPad();
      if (!isUnlocked) showToast({ message: t('call.unlockToAddCall') });
    });
  }

  return (
    <CallControl
      icon="person-add-outline"
      label={t('call.actions.addCall')}
      disabled={!canAddCall}
      onPress={openDialPad}
    />
  );
}

interface InCallControlsProps {
  call: Call;
  onShowKeypad(): void;
}

export function InCallControls({ call, onShowKeypad }: InCallControlsProps): ReactNode {
  const { t } = useTranslation();
  const { capabilities, participants } = call;
  return (
    <>
      <CallControlRow>
        <MuteControl call={call} />
        <CallControl
          icon="keypad-outline"
          label={t('call.actions.keypad')}
          disabled={!canSendTones(call)}
          onPress={onShowKeypad}
        />
        <AudioRouteControl />
      </CallControlRow>
      <CallControlRow>
        {capabilities.includes('swap') ? <SwapControl call={call} /> : <HoldControl call={call} />}
        {capabilities.includes('merge') ? <MergeControl call={call} /> : <AddCallControl />}
        {participants.length > 0 && <ConferenceControl call={call} />}
      </CallControlRow>
      <CallControlRow>
        <EndCallControl call={call} />
      </CallControlRow>
    </>
  );
}
