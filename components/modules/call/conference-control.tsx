import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useCallCommand } from '@/hooks/call/use-call-command';
import { usePartyTitle } from '@/hooks/call/use-party-title';
import type { Call, ConferenceParticipant } from '@/types/telecom.types';

import { PartyAvatar } from './call-avatar';
import { CallControl, LOWERED_HANDSET_STYLE } from './call-control';

interface ParticipantRowProps {
  participant: ConferenceParticipant;
  hasDivider: boolean;
}

function ParticipantRow({ participant, hasDivider }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  const name = usePartyTitle(participant);
  const { id, canSeparate, canEnd } = participant;

  const buttons = (
    <>
      {canSeparate && (
        <RoundButton
          icon="git-branch-outline"
          variant="tonal"
          label={t('call.actions.speakPrivatelyWith', { name })}
          onPress={() =>
            runCommand('separate call', (telecom) => telecom.separateFromConference(id))
          }
        />
      )}
      {canEnd && (
        <RoundButton
          icon="call"
          iconStyle={LOWERED_HANDSET_STYLE}
          variant="danger"
          label={t('call.actions.endCallWith', { name })}
          onPress={() => runCommand('end call', (telecom) => telecom.endCall(id))}
        />
      )}
    </>
  );
  const avatar = <PartyAvatar party={participant} />;
  return <Row title={name} leading={avatar} action={buttons} hasDivider={hasDivider} />;
}

/** Opens the list of a conference's participants. */
export function ConferenceControl({ call: { participants } }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CallControl
        icon="people-outline"
        label={t('call.actions.manage')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('call.conference.title')}
      >
        {participants.map((participant, index) => (
          <ParticipantRow
            key={participant.id}
            participant={participant}
            hasDivider={index < participants.length - 1}
          />
        ))}
      </Sheet>
    </>
  );
}
