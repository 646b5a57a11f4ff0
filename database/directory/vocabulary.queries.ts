import { selectValue } from '@/database/select-value';
import type { SqliteConnection } from '@/types/sqlite.types';
import { getPhoneticKeys, getReadings } from '@/utils/phonetics/readings';
import type { CandidateQuery } from '@/utils/phonetics/word-matcher';

import type { FieldWord, WordField } from './listing-fields';

// community_word says which communities have a word. word_key and word_trigram hold each word
// once for all communities, by its sound and by its letters.

/** Bounds the work of comparing, for the two kinds of candidate that can run into thousands. */
const MAX_PARTIAL_CANDIDATES = 400;
/** Few enough to be transcribed without a visible pause. */
const WORDS_PER_BATCH = 350;

async function selectUnindexedWords(
  connection: SqliteConnection,
  communityIndex: number,
): Promise<string[]> {
  const json = await selectValue<string>(
    connection,
    `SELECT json_group_array(word) AS value FROM (
      SELECT word FROM community_word WHERE community_index = ? EXCEPT SELECT word FROM word_trigram)`,
    [communityIndex],
  );
  return JSON.parse(json);
}

/** Requires that the community has no words. */
export async function insertVocabulary(
  connection: SqliteConnection,
  communityIndex: number,
  vocabulary: Record<WordField, Set<string>>,
): Promise<void> {
  for (const [field, words] of Object.entries(vocabulary)) {
    await connection.runStatement(
      'INSERT INTO community_word SELECT value, ?, ? FROM json_each(?) ORDER BY value',
      [field, communityIndex, JSON.stringify([...words])],
    );
  }
  const newWords = await selectUnindexedWords(connection, communityIndex);
  await connection.runStatement('INSERT INTO word_trigram SELECT value FROM json_each(?)', [
    JSON.stringify(newWords),
  ]);
  for (let start = 0; start < newWords.length; start += WORDS_PER_BATCH) {
    const rows = newWords
      .slice(start, start + WORDS_PER_BATCH)
      .flatMap((word) => getPhoneticKeys(getReadings(word)).map((key) => [key, word]));
    await connection.runStatement(
      'INSERT INTO word_key SELECT value ->> 0, value ->> 1 FROM json_each(?)',
      [JSON.stringify(rows)],
    );
  }
}

/** Deletes the index entries of the words that no community has. */
export async function deleteUnusedWords(connection: SqliteConnection): Promise<void> {
  await connection.executeScript(`
    DELETE FROM word_key WHERE word NOT IN (SELECT word FROM community_word);
    DELETE FROM word_trigram WHERE word NOT IN (SELECT word FROM community_word);
    INSERT INTO word_trigram (word_trigram) VALUES ('optimize')`);
}

/** Returns the words of the given communities that might stand in for a query word. */
export function selectCandidateWords(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
  { keys, keyPrefixes, infix, words }: CandidateQuery,
): Promise<FieldWord[]> {
  // The unary plus makes SQLite scan a word's few rows, not seek once for each community.
  const isInCommunities = '+community_index IN (SELECT value FROM json_each(?1))';
  // The inner LIMIT makes SQLite sort first, and then check only as many words as it needs.
  const selectShortest = (source: string): string => `SELECT * FROM (
    SELECT DISTINCT word FROM (SELECT word FROM ${source} ORDER BY length(word) LIMIT -1) AS candidate
    WHERE EXISTS (SELECT 1 FROM community_word WHERE word = candidate.word AND ${isInCommunities})
    LIMIT ${MAX_PARTIAL_CANDIDATES})`;
  return connection.selectRows(
    `SELECT DISTINCT word, field FROM community_word WHERE ${isInCommunities} AND word IN (
      SELECT word FROM json_each(?2) CROSS JOIN word_key ON phonetic_key = value
      UNION ALL ${selectShortest(`json_each(?3) CROSS JOIN word_key
        ON phonetic_key > value AND phonetic_key < value || '~'`)}
      UNION ALL ${selectShortest('word_trigram WHERE ?4 IS NOT NULL AND word GLOB ?4')}
      UNION ALL SELECT value FROM json_each(?5))`,
    [
      JSON.stringify(communityIndexes),
      JSON.stringify(keys),
      JSON.stringify(keyPrefixes),
      // A word has only letters and digits, so the pattern needs no escape.
      infix === null ? null : `?*${infix}*`,
      JSON.stringify(words),
    ],
  );
}
