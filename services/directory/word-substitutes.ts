import type { FieldWord } from '@/database/directory/listing-filter';
import { selectCandidateWords } from '@/database/directory/vocabulary.queries';
import type { SqliteConnection } from '@/types/sqlite.types';
import { createWordMatcher, type WordSimilarity } from '@/utils/phonetics/word-matcher';
import type { SearchQuery } from '@/utils/text/search-query';
import { isNumericWord } from '@/utils/text/words';

/** A word of the directory that may stand in for a word of the query. */
export interface Substitute extends FieldWord, WordSimilarity {
  queryWord: string;
}

/** Ranks a similar name above an equally similar street or keyword. */
const OTHER_FIELD_DISTANCE = 0.5;
/** Each substitute costs one index lookup in each community. */
const MAX_SUBSTITUTES = 400;
/** Each costs one scan of the vocabulary. Further words of a query must match exactly. */
const MAX_SUBSTITUTED_WORDS = 6;

/** Returns the closest first. */
export async function findSubstitutes(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
  query: SearchQuery,
): Promise<Substitute[]> {
  const queryWords = [...new Set(query.tokens.flatMap((token) => token.words))]
    .filter((word) => !isNumericWord(word))
    .slice(0, MAX_SUBSTITUTED_WORDS);
  const substitutes: Substitute[] = [];
  for (const queryWord of queryWords) {
    const matcher = createWordMatcher(queryWord);
    const candidates = await selectCandidateWords(connection, communityIndexes, matcher.candidates);
    for (const { field, word } of candidates) {
      const similarity = matcher.compareWord(word);
      if (!similarity) continue;
      const distance = similarity.distance + (field === 'name' ? 0 : OTHER_FIELD_DISTANCE);
      substitutes.push({ queryWord, field, word, matchedText: similarity.matchedText, distance });
    }
  }
  return substitutes
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SUBSTITUTES);
}
