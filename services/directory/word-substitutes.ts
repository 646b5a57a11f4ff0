import type { FieldWord, WordField } from '@/database/directory/listing-fields';
import { selectCandidateWords } from '@/database/directory/vocabulary.queries';
import type { SqliteConnection } from '@/types/sqlite.types';
import { createWordMatcher, type WordSimilarity } from '@/utils/phonetics/word-matcher';
import { joinNameParticles } from '@/utils/text/name-particles';
import { isNumericWord } from '@/utils/text/words';

type SimilarWord = FieldWord & WordSimilarity;

/** A word of the directory that may stand in for a word of the query. */
export interface Substitute extends SimilarWord {
  queryWord: string;
}

/** Ranks a similar name above an equally similar street or keyword. */
const FIELD_DISTANCES: Record<WordField, number> = { name: 0, joinedName: 0, other: 0.5 };
/** Each substitute costs one index lookup in each community. */
const MAX_SUBSTITUTES = 400;
/** Each costs one query of the vocabulary. Further words of a query must match exactly. */
const MAX_SUBSTITUTED_WORDS = 6;

async function findSimilarWords(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
  word: string,
): Promise<SimilarWord[]> {
  const matcher = createWordMatcher(word);
  const candidates = await selectCandidateWords(connection, communityIndexes, matcher.candidates);
  return candidates.flatMap((candidate) => {
    const similarity = matcher.compareWord(candidate.word);
    if (!similarity) return [];
    const distance = similarity.distance + FIELD_DISTANCES[candidate.field];
    return [{ ...candidate, ...similarity, distance }];
  });
}

function matchesBySearchRule({ field, word, queryWord }: Substitute): boolean {
  return field !== 'joinedName' && word.startsWith(queryWord);
}

/** Returns the closest first. */
export async function findSubstitutes(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
  queryWords: readonly string[],
): Promise<Substitute[]> {
  const words = queryWords.filter((word) => !isNumericWord(word)).slice(0, MAX_SUBSTITUTED_WORDS);
  const singleWords = words.map((word) => ({ joinedWord: word, parts: [word] }));
  const substitutes: Substitute[] = [];
  for (const { joinedWord, parts } of [...singleWords, ...joinNameParticles(words)]) {
    for (const similarWord of await findSimilarWords(connection, communityIndexes, joinedWord)) {
      substitutes.push(...parts.map((queryWord) => ({ ...similarWord, queryWord })));
    }
  }
  return substitutes
    .filter((substitute) => !matchesBySearchRule(substitute))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SUBSTITUTES);
}
