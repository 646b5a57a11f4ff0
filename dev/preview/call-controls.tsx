import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeTelecom } from '@/dev/fakeTelecom';

import { PanelSelect } from './panel-select';

const SAMPLE_CALLERS = {
  'Monsey listing': '+18455550142',
  'Saved contact': '+18455550147',
  Stranger: '+19175550149',
  'No caller ID': null,
};

export function CallControls({ telecom }: { telecom: FakeTelecom }): ReactNode {
  const [number, setNumber] = useState('');
  const { dialerStatus, calls, phoneAccounts, availableAudioRoutes } = useStore(telecom.store);
  const canRing = dialerStatus.role === 'held';

  return (
    <>
      <fieldset disabled={!canRing}>
        <legend>{canRing ? 'Ring the phone' : 'Ringing needs the dialer role'}</legend>
        {Object.entries(SAMPLE_CALLERS).map(([label, callerNumber]) => (
          <button key={label} onClick={() => telecom.ring(callerNumber)}>
            {label}
          </button>
        ))}
        <input
          aria-label="Caller's number"
          placeholder="Any number"
          value={number}
          onChange={(event) => setNumber(event.target.value)}
        />
        <button disabled={!number} onClick={() => telecom.ring(number)}>
          Ring
        </button>
      </fieldset>
      <fieldset disabled={calls.length === 0}>
        <legend>The other party</legend>
        <button onClick={() => telecom.answerRemotely()}>Picks up</button>
        <button onClick={() => telecom.hangUpRemotely()}>Hangs up</button>
        <button onClick={() => telecom.failCall('busy')}>Is busy</button>
      </fieldset>
      <fieldset>
        <legend>Hardware</legend>
        <PanelSelect
          label="SIM"
          value={phoneAccounts.length > 1 ? 'dual' : 'single'}
          options={['single', 'dual']}
          onChange={(value) => telecom.setSimCount(value === 'dual' ? 2 : 1)}
        />
        <PanelSelect
          label="Audio accessory"
          value={
            availableAudioRoutes.find(
              (route) => route === 'bluetooth' || route === 'wiredHeadset',
            ) ?? 'none'
          }
          options={['none', 'bluetooth', 'wiredHeadset']}
          onChange={(value) => telecom.setAudioAccessories(value === 'none' ? [] : [value])}
        />
      </fieldset>
    </>
  );
}
