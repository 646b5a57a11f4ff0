import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallRequestsService } from '@/services/call-requests.service';
import type { CallLogService } from '@/services/calls/call-log.service';
import type { DialerService } from '@/services/dialer.service';
import type { PreferencesService } from '@/services/preferences.service';
import type { RegionsService } from '@/services/regions.service';
import type { Listing } from '@/types/directory.types';
import type { CallRequest } from '@/types/phone.types';
import type { KeypadDigit, TelecomModule } from '@/types/telecom.types';
import { getLongPressAction } from '@/utils/dial-pad/long-press';
import { PAUSE_CHARACTER, toDialString, WAIT_CHARACTER } from '@/utils/phone/dial-string';
import { findPastedNumber } from '@/utils/phone/pasted-number';
import { runDetached } from '@/utils/report-error';

/** Enough for a calling card: an access number, a PIN and a foreign number, with pauses. */
export const MAX_DIAL_STRING_LENGTH = 100;
const MAX_PASTED_TEXT_LENGTH = 2000;
const POST_DIAL_CHARACTERS = { pause: PAUSE_CHARACTER, wait: WAIT_CHARACTER };

export interface DialPadState {
  dialString: string;
  /** The held key for which the user is being offered speed dial. */
  unassignedDigit: KeypadDigit | null;
}

/** Nothing is entered unless the result is `entered`. */
export type EntryResult = 'entered' | 'noNumber' | 'tooLong';

/** The number field and its keys, which the touch pad and a hardware keypad share. */
export interface DialPadService {
  store: StoreApi<DialPadState>;
  pressKey(digit: KeypadDigit): void;
  /**
   * Follows `pressKey` for a key that stays down, and replaces the typed `digit` with the key's
   * long-press action where that applies. Rejects if its call fails.
   */
  longPressKey(digit: KeypadDigit): Promise<void>;
  appendPostDial(action: 'pause' | 'wait'): void;
  /** Appends the first number in `text`, which is pasted text or a `tel:` URI. */
  enterNumber(text: string): EntryResult;
  /** Like `enterNumber`, in an emptied field. */
  replaceNumber(text: string): EntryResult;
  /** Fills the field with a saved, logged or listed `number`, chosen from `listing` if there is one. */
  chooseNumber(number: string, listing?: Listing): void;
  deleteLastCharacter(): void;
  clearNumber(): void;
  /**
   * Calls the field exactly as typed and clears it; if that fails, restores it and rejects.
   * An empty field is filled with the last number dialled instead.
   */
  pressCall(): Promise<'called' | 'recalled' | 'noLastNumber'>;
  dismissSpeedDialOffer(): void;
}

interface DialPadServiceOptions {
  callLog: Pick<CallLogService, 'getLastDialedNumber'>;
  callRequests: CallRequestsService;
  dialer: DialerService;
  preferences: Pick<PreferencesService, 'store'>;
  regions: Pick<RegionsService, 'getHomeRegion'>;
  telecom: Pick<TelecomModule, 'playKeyTone'>;
}

export function createDialPadService({
  callLog,
  callRequests,
  dialer,
  preferences,
  regions,
  telecom,
}: DialPadServiceOptions): DialPadService {
  const store = createStore<DialPadState>(() => ({ dialString: '', unassignedDigit: null }));
  let chosenRequest: CallRequest | null = null;

  function setDialString(dialString: string): void {
    chosenRequest = null;
    store.setState({ dialString });
  }

  function appendText(text: string): EntryResult {
    const dialString = store.getState().dialString + text;
    if (dialString.length > MAX_DIAL_STRING_LENGTH) return 'tooLong';
    setDialString(dialString);
    return 'entered';
  }

  function enterNumber(text: string): EntryResult {
    if (text.length > MAX_PASTED_TEXT_LENGTH) return 'tooLong';
    const region = regions.getHomeRegion();
    const dialString = toDialString(findPastedNumber(text, region), region);
    return dialString ? appendText(dialString) : 'noNumber';
  }

  function pressKey(digit: KeypadDigit): void {
    appendText(digit);
    runDetached('play key tone', telecom.playKeyTone(digit));
  }

  async function callSpeedDial(digit: KeypadDigit): Promise<void> {
    const entry = preferences.store.getState().speedDial.find((saved) => saved.digit === digit);
    if (entry) await dialer.placeCall(callRequests.createRequest(entry.dialString).dialString);
    else store.setState({ unassignedDigit: digit });
  }

  async function longPressKey(digit: KeypadDigit): Promise<void> {
    const { dialString } = store.getState();
    if (!dialString.endsWith(digit)) return;
    const earlierKeys = dialString.slice(0, -1);
    const action = getLongPressAction(digit);

    if (action === 'plus') {
      setDialString(`${earlierKeys}+`);
    } else if (action === 'pause' || action === 'wait') {
      // In a service code, a slowly pressed * or # must stay itself.
      if (/^\+?\d/.test(earlierKeys)) setDialString(earlierKeys + POST_DIAL_CHARACTERS[action]);
    } else if (earlierKeys === '' && action === 'voicemail') {
      setDialString('');
      await dialer.callVoicemail();
    } else if (earlierKeys === '' && preferences.store.getState().isOnboardingComplete) {
      setDialString('');
      await callSpeedDial(digit);
    }
  }

  async function recallLastNumber(): Promise<'recalled' | 'noLastNumber'> {
    const number = (await callLog.getLastDialedNumber()) ?? dialer.getLastDialString();
    if (!number) return 'noLastNumber';
    if (store.getState().dialString === '') setDialString(toDialString(number) ?? '');
    return 'recalled';
  }

  async function pressCall(): Promise<'called' | 'recalled' | 'noLastNumber'> {
    const { dialString } = store.getState();
    if (dialString === '') return recallLastNumber();
    const callee = chosenRequest?.callee;
    // Clearing first keeps a double tap from placing two calls.
    setDialString('');
    try {
      await dialer.placeCall(dialString, callee);
      return 'called';
    } catch (error) {
      setDialString(dialString);
      throw error;
    }
  }

  return {
    store,
    pressKey,
    longPressKey,
    appendPostDial: (action) => appendText(POST_DIAL_CHARACTERS[action]),
    enterNumber,
    replaceNumber(text) {
      setDialString('');
      return enterNumber(text);
    },
    chooseNumber(number, listing) {
      chosenRequest = callRequests.createRequest(number, listing);
      store.setState({ dialString: chosenRequest.dialString });
    },
    deleteLastCharacter: () => setDialString(store.getState().dialString.slice(0, -1)),
    clearNumber: () => setDialString(''),
    pressCall,
    dismissSpeedDialOffer: () => store.setState({ unassignedDigit: null }),
  };
}
