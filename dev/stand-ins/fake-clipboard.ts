import type { Clipboard } from '@/types/device.types';

export function createFakeClipboard(): Clipboard {
  let copiedText = '';
  return {
    getText: async () => copiedText,
    async setText(text) {
      copiedText = text;
    },
  };
}
