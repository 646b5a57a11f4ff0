import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/types/device.types';

export function createClipboard(): Clipboard {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
