import type { ContactAddress, ContactFields, ContactMatch } from './contact.types';
import type { Listing } from './directory.types';

export interface MapLocation extends ContactAddress {
  lat?: number;
  lng?: number;
}

/** What a listing and a contact have in common. The primary phone is the first. */
export interface ContactCard extends ContactFields {
  name: string;
  addresses: MapLocation[];
  photoUri: string | null;
  /** Undefined for a contact. */
  listing?: Listing;
}

/** A contact that already has a listing's primary number. */
export interface ExportConflict extends ContactMatch {
  /** What a merge would add. */
  missingFields: ContactFields;
}

export type ExportResult =
  { type: 'created' } | { type: 'denied' } | { type: 'conflict'; conflict: ExportConflict };
