import type { SqliteConnection } from '@/types/sqlite.types';
import { getPhoneticKeys } from '@/utils/phonetics/readings';
import type { CandidateQuery } from '@/utils/phonetics/word-matcher';

import type { FieldWord, WordField } from './listing-fields';

/** Bounds the work of comparing, for the two kinds of candidate that can run into thousands. */
const MAX_PARTIAL_CANDIDATES = 400;

export async function insertWords(
  connection: SqliteConnection,
  communityIndex: number,
  field: WordField,
  words: readonly string[],
): Promise<void> {
  await connection.runStatement('INSERT INTO community_word SELECT value, ?, ? FROM json_each(?)', [
    field,
    communityIndex,
    JSON.stringify(words),
  ]);
}

export async function insertPhoneticKeys(
  connection: SqliteConnection,
  words: readonly string[],
): Promise<void> {
  const rows = words.flatMap((word) => getPhoneticKeys(word).map((key) => [key, word]));
  await connection.runStatement(
    'INSERT OR IGNORE INTO word_key SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}

/** Returns the words of the given communities that might stand in for a query word. */
export function selectCandidateWords(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
  { keys, keyPrefixes, infix, words }: CandidateQuery,
): Promise<FieldWord[]> {
  // The unary plus makes SQLite scan a word's few rows, not seek once for each community.
  const isInCommunities = '+community_index IN (SELECT value FROM json_each(?1))';
  const isWordInCommunities = `EXISTS (SELECT 1 FROM community_word
    WHERE community_word.word = word_key.word AND ${isInCommunities})`;
  return connection.selectRows(
    `SELECT DISTINCT word, field FROM community_word WHERE ${isInCommunities} AND word IN (
      SELECT word FROM json_each(?2) CROSS JOIN word_key ON phonetic_key = value
      UNION ALL SELECT * FROM (
        SELECT DISTINCT word FROM json_each(?3) CROSS JOIN word_key
        WHERE phonetic_key > value AND phonetic_key < value || '~' AND ${isWordInCommunities}
        ORDER BY length(word) LIMIT ${MAX_PARTIAL_CANDIDATES})
      UNION ALL SELECT * FROM (
        SELECT DISTINCT word FROM word_key
        WHERE ?4 IS NOT NULL AND instr(word, ?4) > 1 AND ${isWordInCommunities}
        ORDER BY length(word) LIMIT ${MAX_PARTIAL_CANDIDATES})
      UNION ALL SELECT value FROM json_each(?5))`,
    [
      JSON.stringify(communityIndexes),
      JSON.stringify(keys),
      JSON.stringify(keyPrefixes),
      infix,
      JSON.stringify(words),
    ],
  );
}
