import type { AddressBook } from '@/types/contact.types';

import { createContactIndex, type ContactIndex } from './contact-index';

/** expo-contacts binds one SQL parameter for each contact, and Android 10 allows 999. */
const PAGE_SIZE = 250;
/** The number of contacts indexed between two turns of the event loop. */
const SLICE_SIZE = 50;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads every contact. Works in slices, so that key presses are handled meanwhile. */
export async function loadContactIndex(
  addressBook: AddressBook,
  region: string | null,
): Promise<ContactIndex> {
  const index = createContactIndex();
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await addressBook.listContacts({ offset, limit: PAGE_SIZE });
    for (const [position, contact] of page.entries()) {
      index.addContact(contact, region);
      if ((position + 1) % SLICE_SIZE === 0) await yieldToEventLoop();
    }
    if (page.length < PAGE_SIZE) return index;
  }
}
