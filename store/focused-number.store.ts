import { createStore } from 'zustand/vanilla';

/** The number of the Recents row that has the D-pad focus. The hardware Call key dials it. */
export const focusedNumberStore = createStore<{ number: string | null }>(() => ({ number: null }));
