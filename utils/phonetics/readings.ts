import { containsHebrew } from '@/utils/script';

import { getConsonantClass, NO_VOWEL, UNWRITTEN_VOWEL, type CostTable } from './sounds';
import { SPELLING_RULES } from './spelling-rules';

/** One way to pronounce a word, in the symbols of `sounds.ts`. */
export interface Reading {
  consonants: string[];
  /** The vowels before each consonant, then those after the last one. */
  vowelGroups: string[];
  /** The consonants' classes, after an `a` if a vowel comes first. Similar readings share it. */
  key: string;
  cost: number;
}

interface Transcription {
  symbols: string;
  cost: number;
}

const MAX_READINGS = 12;
const MAX_READING_COST = 0.8;
/** No name is longer, and the work grows with the length. */
const MAX_WORD_LENGTH = 40;

function matchRule(word: string, index: number): { endIndex: number; readings: CostTable } {
  const letter = word.charAt(index);
  for (const [pattern, readings] of SPELLING_RULES[letter] ?? []) {
    pattern.lastIndex = index;
    if (pattern.test(word)) return { endIndex: pattern.lastIndex, readings };
  }
  return { endIndex: index + 1, readings: { [letter]: 0 } };
}

function extendTranscriptions(prefixes: Transcription[], readings: CostTable): Transcription[] {
  const transcriptions: Transcription[] = [];
  for (const [symbols, cost] of Object.entries(readings)) {
    for (const prefix of prefixes) {
      if (prefix.cost + cost > MAX_READING_COST) continue;
      transcriptions.push({ symbols: prefix.symbols + symbols, cost: prefix.cost + cost });
    }
  }
  return transcriptions.length > MAX_READINGS
    ? transcriptions.sort((first, second) => first.cost - second.cost).slice(0, MAX_READINGS)
    : transcriptions;
}

function toReading({ symbols, cost }: Transcription, isHebrew: boolean): Reading {
  const reading: Reading = { consonants: [], vowelGroups: [], key: '', cost };
  let vowels = '';
  for (const symbol of symbols) {
    const consonantClass = getConsonantClass(symbol);
    if (!consonantClass) {
      vowels += symbol;
      reading.key ||= 'a';
      continue;
    }
    // Latin spelling doubles consonants, and Hebrew spelling omits the vowels between them.
    if (!isHebrew && vowels === '' && symbol === reading.consonants.at(-1)) continue;
    reading.vowelGroups.push(vowels || (isHebrew && reading.key ? UNWRITTEN_VOWEL : NO_VOWEL));
    reading.consonants.push(symbol);
    reading.key += consonantClass;
    vowels = '';
  }
  reading.vowelGroups.push(vowels || NO_VOWEL);
  return reading;
}

/** Returns the likely pronunciations of a normalized word in Latin or Hebrew letters. */
export function getReadings(word: string): Reading[] {
  if (word.length > MAX_WORD_LENGTH || !/^[a-zא-ת]+$/.test(word)) return [];
  let transcriptions: Transcription[] = [{ symbols: '', cost: 0 }];
  for (let index = 0; index < word.length;) {
    const { endIndex, readings } = matchRule(word, index);
    transcriptions = extendTranscriptions(transcriptions, readings);
    index = endIndex;
  }
  const isHebrew = containsHebrew(word);
  return transcriptions.map((transcription) => toReading(transcription, isHebrew));
}

export function getPhoneticKeys(readings: readonly Reading[]): string[] {
  return [...new Set(readings.map((reading) => reading.key))];
}
