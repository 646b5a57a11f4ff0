import { createContext } from 'react';

import type { CallsService } from '@/services/calls/calls.service';
import type { TelecomModule } from '@/types/telecom.types';

export interface CallServices {
  telecom: TelecomModule;
  calls: CallsService;
  /** The network, SIM and locale countries. */
  deviceRegions: string[];
}

export const CallContext = createContext<CallServices | null>(null);
