import type { Call, ConferenceParticipant } from '@/types/telecom.types';

import type { CallRegistry } from './call-registry';
import { createTelecomError, type Phone } from './phone-state';

export interface FakeConference {
  joinCalls(activeCall: Call, heldCall: Call): void;
  /** Returns the participant as a call. A conference that is left with one becomes a plain call. */
  removeParticipant(participantId: string): Call;
}

function toParticipants(call: Call): ConferenceParticipant[] {
  if (call.isConference) return call.participants;
  const { id, number, presentation, caller, isLookupPending } = call;
  return [{ id, number, presentation, caller, isLookupPending, canEnd: true, canSeparate: true }];
}

export function createFakeConference({ store }: Phone, registry: CallRegistry): FakeConference {
  function toCall({ id, number, presentation }: ConferenceParticipant, conference: Call): Call {
    const { state, connectedAtMs } = conference;
    return registry.buildCall({ id, number, presentation, state, connectedAtMs });
  }

  function joinCalls(activeCall: Call, heldCall: Call): void {
    const { calls } = store.getState();
    const joinedCalls = calls.filter((call) => call === activeCall || call === heldCall);
    const conference = registry.buildCall({
      number: null,
      state: 'active',
      isConference: true,
      participants: joinedCalls.flatMap(toParticipants),
      connectedAtMs: joinedCalls[0]?.connectedAtMs,
    });
    store.setState({ calls: [...calls.filter((call) => !joinedCalls.includes(call)), conference] });
  }

  function removeParticipant(participantId: string): Call {
    for (const conference of store.getState().calls) {
      const participant = conference.participants.find(({ id }) => id === participantId);
      if (!participant) continue;
      const participants = conference.participants.filter(({ id }) => id !== participantId);
      const lastParticipant = participants.length === 1 ? participants[0] : undefined;
      const changes = lastParticipant ? toCall(lastParticipant, conference) : { participants };
      registry.updateCall(conference.id, changes);
      return toCall(participant, conference);
    }
    throw createTelecomError('ERR_CALL_NOT_FOUND', `no call has the id ${participantId}`);
  }

  return { joinCalls, removeParticipant };
}
