import { createStore } from 'zustand/vanilla';

/** A control that has the D-pad focus and stands for a number. */
export interface CallKeyTarget {
  /** A control keeps the focus while another screen covers its own. */
  isScreenFocused(): boolean;
  placeCall(): void;
}

/** What the hardware Call key calls. */
export const callKeyStore = createStore<{ target: CallKeyTarget | null }>(() => ({ target: null }));
