import {
  MAX_LISTING_BYTES,
  MAX_LISTINGS_PER_COMMUNITY,
  MAX_PHONES_PER_LISTING,
} from '@/config/directory-limits';
import { directoryHeaderSchema, findInvalidListingField } from '@/schema/directory-file.schema';
import type { DirectoryHeader, PublishedListing } from '@/types/directory.types';
import type { Files } from '@/types/files.types';

import { DirectoryError } from './directory-error';

const FORMAT_VERSION = 1;
/** Large enough for few SQLite calls, and small enough to be indexed without a visible pause. */
const CHUNK_BYTES = 64 * 1024;
const NEWLINE_BYTE = 0x0a;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export interface DirectoryFile {
  header: DirectoryHeader;
  /** Resolves the next listings, or none once all that the header declares have been read. */
  readListings(): Promise<PublishedListing[]>;
}

function parseObject(line: string, lineNumber: number): Record<string, unknown> {
  try {
    return Object(JSON.parse(line));
  } catch (cause) {
    throw new DirectoryError('malformedFile', `line ${lineNumber} is not valid JSON`, { cause });
  }
}

function createLimitError(subject: string, limit: number, unit: string): DirectoryError {
  return new DirectoryError('limitExceeded', `${subject} exceeds the limit of ${limit} ${unit}`);
}

function parseHeader(line: string): DirectoryHeader {
  const header = parseObject(line, 1);
  if (typeof header.formatVersion === 'number' && header.formatVersion !== FORMAT_VERSION) {
    const message = `expected formatVersion ${FORMAT_VERSION}, received ${header.formatVersion}`;
    throw new DirectoryError('unsupportedFormat', message);
  }
  if (!directoryHeaderSchema.isValidSync(header, { strict: true })) {
    throw new DirectoryError('malformedFile', 'line 1 is not a directory header');
  }
  if (header.listingCount > MAX_LISTINGS_PER_COMMUNITY) {
    const subject = `listingCount ${header.listingCount}`;
    throw createLimitError(subject, MAX_LISTINGS_PER_COMMUNITY, 'listings');
  }
  return header;
}

function isLineTooLong(line: string): boolean {
  return (
    line.length * MAX_UTF8_BYTES_PER_CODE_UNIT >= MAX_LISTING_BYTES &&
    new TextEncoder().encode(`${line}\n`).length > MAX_LISTING_BYTES
  );
}

function parseListing(line: string, lineNumber: number): PublishedListing {
  if (isLineTooLong(line)) throw createLimitError(`line ${lineNumber}`, MAX_LISTING_BYTES, 'bytes');
  const fields: object = parseObject(line, lineNumber);
  const invalidField = findInvalidListingField(fields);
  if (invalidField) {
    throw new DirectoryError('malformedFile', `line ${lineNumber} has an invalid ${invalidField}`);
  }
  const listing = fields as PublishedListing;
  if (listing.phones.length > MAX_PHONES_PER_LISTING) {
    throw createLimitError(`line ${lineNumber}`, MAX_PHONES_PER_LISTING, 'phones');
  }
  return listing;
}

/** Returns a function that resolves the next chunk's whole lines, or none at the end of the file. */
function createLineReader(files: Files, fileUri: string): () => Promise<string[]> {
  const decoder = new TextDecoder();
  let offset = 0;
  return async () => {
    const bytes = await files.readBytes(fileUri, offset, CHUNK_BYTES);
    if (bytes.length === 0) return [];
    const newlineIndex = bytes.lastIndexOf(NEWLINE_BYTE);
    if (newlineIndex === -1) {
      throw bytes.length === CHUNK_BYTES
        ? createLimitError(`the line at byte ${offset}`, MAX_LISTING_BYTES, 'bytes')
        : new DirectoryError('truncatedFile', `the line at byte ${offset} has no newline`);
    }
    offset += newlineIndex + 1;
    return decoder.decode(bytes.subarray(0, newlineIndex)).split('\n');
  };
}

/** Reads a directory file a chunk at a time. Every defect of the file is a DirectoryError. */
export async function openDirectoryFile(files: Files, fileUri: string): Promise<DirectoryFile> {
  const readLines = createLineReader(files, fileUri);
  const [headerLine, ...firstLines] = await readLines();
  if (headerLine === undefined) throw new DirectoryError('truncatedFile', 'the file is empty');
  const header = parseHeader(headerLine);
  let lineNumber = 1;

  async function readListings(): Promise<PublishedListing[]> {
    const lines = firstLines.length > 0 ? firstLines.splice(0) : await readLines();
    const listings = lines.map((line) => parseListing(line, ++lineNumber));
    const readCount = lineNumber - 1;
    const expectation = `expected ${header.listingCount} listings`;
    if (readCount > header.listingCount) {
      throw new DirectoryError('malformedFile', `${expectation}, received more`);
    }
    if (lines.length === 0 && readCount < header.listingCount) {
      throw new DirectoryError('truncatedFile', `${expectation}, received ${readCount}`);
    }
    return listings;
  }

  return { header, readListings };
}
