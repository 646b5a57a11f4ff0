import { memoize } from '@/utils/memoize';

// A word is transcribed with one symbol for each sound:
//   vowels      a e i o u, and _ for the absence of one
//   consonants  b d f g h k l m n p r s t v y z, and c (ts), č (tsh), š (sh), ž (zh, dj), x (kh)
// A Hebrew letter or a capital is a symbol that can be any of several sounds.
// A cost is the unlikeliness of a reading or of an exchange: 0 is certain, and 1 is the most that
// two spellings of one name may add up to.

export type CostTable = Record<string, number>;

/** The symbol of a vowel that Hebrew may have left unwritten. */
export const UNWRITTEN_VOWEL = '?';
export const NO_VOWEL = '_';

const SOUNDS_BY_SYMBOL: Record<string, CostTable> = {
  [UNWRITTEN_VOWEL]: { _: 0, a: 0.05, e: 0.05, i: 0.3, o: 0.3, u: 0.45 },
  א: { a: 0, o: 0.05, e: 0.1, u: 0.3, i: 0.4 },
  ע: { e: 0, a: 0.05, o: 0.2, i: 0.4 },
  ו: { o: 0, u: 0 },
  י: { i: 0, e: 0.15 },
  ב: { b: 0, v: 0.05 },
  פ: { p: 0, f: 0 },
  כ: { x: 0, k: 0.05 },
  ש: { š: 0, s: 0.1 },
  ז: { z: 0, ž: 0.15 },
  צ: { c: 0, č: 0.05 },
  /** German and Hungarian `s`. */
  S: { s: 0, z: 0.1, š: 0.3 },
  /** German `z`. */
  Z: { z: 0, c: 0.05 },
  /** A soft `c`. */
  C: { c: 0, s: 0, č: 0.1 },
  // Consonants that can be voiceless where they stand.
  V: { v: 0, f: 0.2 },
  D: { d: 0, t: 0.3 },
  G: { g: 0, k: 0.6 },
};

/** Exchanges of dialect and transliteration, each in both directions. */
const EXCHANGE_COSTS: CostTable = {
  ...{ ou: 0.2, ao: 0.3, ei: 0.3, ae: 0.35, iu: 0.4, au: 0.5, eo: 0.6, eu: 0.7, io: 1.3, ai: 1.8 },
  ...{ _e: 0.55, _i: 0.65, _a: 0.8, _o: 0.8, _u: 0.8 },
  ...{ bv: 0.45, fp: 0.6, fv: 0.75, bp: 0.9 },
  ...{ sz: 0.2, cz: 0.3, sš: 0.4, cs: 0.5, cč: 0.2, čš: 0.45, zž: 0.35, šž: 0.6, čž: 0.6 },
  ...{ hx: 0.15, kx: 0.6, gh: 0.7, dt: 0.9 },
};
const UNRELATED_COST = 2;

/** Consonants that can be exchanged share a class, which is named by its first one. */
const CONSONANT_CLASSES = ['pbvf', 'kgxh', 'szšžcč', 'td', 'l', 'm', 'n', 'r', 'y'];

function listSounds(symbol: string): [sound: string, cost: number][] {
  return Object.entries(SOUNDS_BY_SYMBOL[symbol] ?? { [symbol]: 0 });
}

/** Returns null for a vowel. */
export const getConsonantClass = memoize((symbol) => {
  const consonants = CONSONANT_CLASSES.find((members) =>
    listSounds(symbol).some(([sound]) => members.includes(sound)),
  );
  return consonants?.charAt(0) ?? null;
}, Infinity);

function getExchangeCost(first: string, second: string): number {
  if (first === second) return 0;
  return EXCHANGE_COSTS[first + second] ?? EXCHANGE_COSTS[second + first] ?? UNRELATED_COST;
}

const getPairCost = memoize((symbolPair) => {
  const costs = listSounds(symbolPair.charAt(0)).flatMap(([firstSound, firstCost]) =>
    listSounds(symbolPair.charAt(1)).map(
      ([secondSound, secondCost]) =>
        firstCost + secondCost + getExchangeCost(firstSound, secondSound),
    ),
  );
  return Math.min(...costs);
}, Infinity);

/** The least cost of reading two symbols as the same sound. */
export function getSymbolCost(first: string, second: string): number {
  return first === second ? 0 : getPairCost(first + second);
}
