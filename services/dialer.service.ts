import type { CallerIdentity, PlaceCallResult, TelecomModule } from '@/types/telecom.types';
import { classifyDialString } from '@/utils/phone/service-code';

/**
 * Places every call. It uses nothing but the telecom module, so that no lookup or database
 * fault can delay one. Without the dialer role, the system's dialer receives the request.
 */
export interface DialerService {
  /** Dials `dialString` unchanged. */
  placeCall(dialString: string, callee?: CallerIdentity | null): Promise<PlaceCallResult>;
  callVoicemail(): Promise<PlaceCallResult>;
  /** The last call since the app started, for when the call log cannot be read. */
  getLastDialString(): string | null;
}

interface DialerServiceOptions {
  telecom: TelecomModule;
}

export function createDialerService({ telecom }: DialerServiceOptions): DialerService {
  let lastDialString: string | null = null;

  async function placeCall(
    dialString: string,
    callee: CallerIdentity | null = null,
  ): Promise<PlaceCallResult> {
    const action = classifyDialString(dialString);
    if (action.type === 'call') {
      lastDialString = dialString;
      return telecom.placeCall(dialString, callee);
    }

    const { role } = await telecom.getDialerStatus();
    if (role !== 'held') return telecom.placeCall(dialString, callee);
    if (action.type === 'specialCode') {
      await telecom.sendSpecialCode(action.code);
      return 'requested';
    }
    return (await telecom.handleMmiCode(dialString))
      ? 'requested'
      : telecom.placeCall(dialString, callee);
  }

  return {
    placeCall,
    callVoicemail: () => telecom.callVoicemail(),
    getLastDialString: () => lastDialString,
  };
}
