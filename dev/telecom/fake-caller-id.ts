import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeAddressBook } from '@/dev/stand-ins/fake-address-book';
import type { FakeRuntimePermissions } from '@/dev/stand-ins/fake-runtime-permissions';
import type { Files } from '@/types/files.types';
import type { ParsingRegions } from '@/types/phone.types';
import type { CallerIdentity, TelecomModule } from '@/types/telecom.types';
import { isSameNumber } from '@/utils/calls/same-number';
import { getMatchKey, getMatchNumbers } from '@/utils/phone/match-number';

import { createTelecomError, type Phone } from './phone-state';

const SNAPSHOT_HEADER = /^v1\t(.+)\n/;

export interface CallerIdSources {
  files: Files;
  addressBook: FakeAddressBook;
  runtimePermissions: FakeRuntimePermissions;
}

export interface FakeCallerId {
  /** The content of the installed snapshot file. */
  snapshotStore: StoreApi<{ text: string }>;
  methods: Pick<TelecomModule, 'installCallerIdSnapshot' | 'getCallerIdSnapshotRevision'>;
  findCaller(number: string): CallerIdentity | null;
}

/** Returns null if `text` is not a whole snapshot. */
function parseRevision(text: string): string | null {
  return text.endsWith('\n') ? (SNAPSHOT_HEADER.exec(text)?.[1] ?? null) : null;
}

function findSnapshotRow(text: string, matchNumber: string): CallerIdentity | null {
  const rowStart = text.indexOf(`\n${getMatchKey(matchNumber)}\t${matchNumber}\t`) + 1;
  if (rowStart === 0) return null;
  const fields = text.slice(rowStart, text.indexOf('\n', rowStart)).split('\t');
  const [listingId = null, name = '', addressLine, communityName, kind, label] = fields.slice(2);
  return {
    source: 'listing',
    name,
    phoneLabel: label as CallerIdentity['phoneLabel'],
    photoUri: null,
    listingId,
    kind: kind as CallerIdentity['kind'],
    addressLine: addressLine || null,
    communityName: communityName || null,
  };
}

export function getPhoneRegions(phone: Phone): ParsingRegions {
  const { parsingRegions, configuration } = phone.store.getState();
  return {
    deviceRegions: parsingRegions,
    installedCountries: configuration?.installedCountries ?? [],
  };
}

export function createFakeCallerId(
  phone: Phone,
  { files, addressBook, runtimePermissions }: CallerIdSources,
): FakeCallerId {
  const snapshotStore = createStore(() => ({ text: '' }));

  function findListing(number: string): CallerIdentity | null {
    const { text } = snapshotStore.getState();
    if (!parseRevision(text)) return null;
    const matchNumbers = getMatchNumbers(number, getPhoneRegions(phone));
    return matchNumbers.map((value) => findSnapshotRow(text, value)).find(Boolean) ?? null;
  }

  function findContact(number: string): CallerIdentity | null {
    if (runtimePermissions.store.getState().contacts !== 'allowed') return null;
    const regions = getPhoneRegions(phone);
    for (const { name, photoUri, phones } of addressBook.store.getState().contacts) {
      const match = phones.find((saved) => isSameNumber(saved.number, number, regions));
      if (!match) continue;
      const listingFields = { listingId: null, kind: null, addressLine: null, communityName: null };
      return { source: 'contact', name, phoneLabel: match.label, photoUri, ...listingFields };
    }
    return null;
  }

  function findCaller(number: string): CallerIdentity | null {
    const callers = { contact: findContact(number), listing: findListing(number) };
    const sourceOrder = phone.store.getState().configuration?.sourceOrder ?? ['contact', 'listing'];
    return sourceOrder.map((source) => callers[source]).find(Boolean) ?? null;
  }

  async function installCallerIdSnapshot(fileUri: string): Promise<void> {
    const byteCount = await files.getFileSize(fileUri);
    const bytes = byteCount ? await files.readBytes(fileUri, 0, byteCount) : undefined;
    const text = new TextDecoder().decode(bytes);
    if (!parseRevision(text)) {
      throw createTelecomError('ERR_INVALID_SNAPSHOT', `${fileUri} is not a whole snapshot`);
    }
    snapshotStore.setState({ text });
    await files.deleteFile(fileUri);
  }

  return {
    snapshotStore,
    findCaller,
    methods: {
      installCallerIdSnapshot,
      getCallerIdSnapshotRevision: async () => parseRevision(snapshotStore.getState().text),
    },
  };
}
