import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import type { Contact } from '@/types/contact.types';

/** Follows the changes to the device's contacts. */
export function useContact(contactId: string): { contact: Contact | null; isLoading: boolean } {
  const { contacts } = useServices();
  const contact = useStore(contacts.store, () => contacts.getContact(contactId));
  const isLoading = useStore(contacts.store, ({ status }) => status === 'loading');
  return { contact, isLoading };
}
