import type { CostTable } from './sounds';

/** The letters that a sticky pattern matches, and the cost of each way to read them. */
type SpellingRule = [pattern: RegExp, readings: CostTable];

// Rules are listed under their first letter, and the first one that matches applies. A letter
// without a matching rule is its own symbol. `sounds.ts` explains the symbols and the costs.
// Stored phonetic keys come from these rules, so a change needs a migration that clears them.

/** English, German, Polish, Hungarian and French spelling, and transliterated Hebrew and Russian. */
const LATIN_RULES: Record<string, SpellingRule[]> = {
  c: [
    [/ck(?=ow|[aiy]$)/y, { k: 0, ck: 0.1 }],
    [/c+[kq]/y, { k: 0 }],
    [/chs/y, { ks: 0, xs: 0 }],
    [/(?<=[vw]i)ch/y, { č: 0 }],
    [/ch/y, { x: 0, č: 0.3, š: 0.35 }],
    [/c[zs]/y, { č: 0 }],
    [/ci$/y, { Ci: 0, č: 0.1 }],
    [/c+(?=[eiy])/y, { C: 0 }],
    [/c$/y, { k: 0, c: 0.05 }],
    [/c+(?=[aolr])/y, { k: 0, c: 0.7 }],
    [/c/y, { k: 0, c: 0.15 }],
  ],
  d: [
    [/dzh|dj|dg(?=[ei])/y, { ž: 0 }],
    [/dt/y, { t: 0, d: 0.05 }],
    [/ds(?![hzct])|dz/y, { dS: 0, c: 0.3 }],
    [/d$/y, { D: 0 }],
  ],
  e: [
    [/ee/y, { i: 0 }],
    [/eau/y, { o: 0 }],
    [/eu/y, { eu: 0, oi: 0 }],
    [/(?<=[aeiouy].*[^aeiouy])e$/y, { e: 0, '': 0.2 }],
  ],
  f: [[/ff$|f(?=k)/y, { f: 0, v: 0.2 }]],
  g: [
    [/gh/y, { g: 0 }],
    [/gu(?=[ei])/y, { g: 0, gu: 0 }],
    [/g(?=[ei])/y, { g: 0, ž: 0.3 }],
    [/g$/y, { G: 0 }],
  ],
  h: [
    [/^h/y, { h: 0, '': 0.6 }],
    [/h$/y, { '': 0, x: 0.3 }],
    [/h+/y, { '': 0, x: 0.15 }],
  ],
  i: [[/^i(?=[aeou])/y, { y: 0 }]],
  j: [
    [/^j/y, { y: 0.05, ž: 0.05 }],
    [/j(?![aeiou])/y, { i: 0 }],
    [/j/y, { i: 0.05, ž: 0.05 }],
  ],
  k: [[/kh/y, { x: 0, k: 0.2 }]],
  m: [[/m(?=[bp])/y, { m: 0, n: 0.2 }]],
  o: [
    [/^ou(?=[aei])/y, { v: 0 }],
    [/ou(?=[aei])/y, { u: 0, v: 0.3 }],
    [/o[ou]/y, { u: 0 }],
  ],
  p: [
    [/ph/y, { f: 0 }],
    [/pf/y, { פ: 0 }],
  ],
  q: [
    [/qu/y, { k: 0, kv: 0.1, ku: 0.1 }],
    [/q/y, { k: 0 }],
  ],
  s: [
    [/s+ch|sh/y, { š: 0 }],
    [/s+z|ssh/y, { ש: 0 }],
    [/s+(?=[tp])|^s(?=[lmnvw])/y, { ש: 0 }],
    [/ss/y, { s: 0 }],
    [/s/y, { S: 0 }],
  ],
  t: [
    [/t+h?(?:sch|sh|ch)/y, { č: 0, š: 0.3 }],
    [/t+(?:sz|[sz]+)/y, { c: 0 }],
    // Ashkenazi Hebrew says s for a tav without a dagesh.
    [/(?<=[aeioub])(?:th|t(?!t))/y, { t: 0, s: 0.35 }],
    [/t+h?/y, { t: 0 }],
  ],
  u: [[/(?<=[ae])u(?=[ae])|u(?=i)/y, { u: 0, v: 0.3 }]],
  v: [[/^v|v$|v(?=[kst])/y, { V: 0 }]],
  w: [
    [/(?<=o)w(?![aeiouy])/y, { V: 0, u: 0.1, au: 0.1 }],
    [/(?<=[ae])w(?![aeiouy])/y, { V: 0, u: 0.1 }],
    [/w(?=[kst])/y, { V: 0 }],
    [/w/y, { v: 0 }],
  ],
  x: [[/x/y, { ks: 0 }]],
  y: [
    [/^y(?=i)/y, { y: 0, '': 0.1 }],
    [/^y(?=e)/y, { y: 0, '': 0.6 }],
    [/^y(?=[aou])/y, { y: 0 }],
    [/y/y, { i: 0 }],
  ],
  z: [
    [/z[hs]/y, { ž: 0 }],
    [/z/y, { Z: 0 }],
  ],
};

/** Hebrew and Yiddish spelling, without final forms, niqqud or geresh. */
const HEBREW_RULES: Record<string, SpellingRule[]> = {
  א: [[/^א(?=[וי])/y, { '': 0, א: 0.1 }]],
  ג: [[/ג/y, { g: 0, ž: 0.3 }]],
  ד: [
    [/דזש/y, { ž: 0 }],
    [/דט/y, { t: 0, d: 0.05 }],
    [/ד/y, { d: 0 }],
  ],
  ה: [
    [/^ה/y, { h: 0, א: 0.6 }],
    [/ה$/y, { ע: 0 }],
    [/ה/y, { '?': 0 }],
  ],
  ו: [
    [/^ווו/y, { vו: 0 }],
    [/^וו/y, { v: 0, vו: 0 }],
    // The word may start with the conjunction.
    [/^ו(?=[^י]..)/y, { v: 0, '': 0.7 }],
    [/^ו/y, { v: 0 }],
    [/ווו/y, { vו: 0, וv: 0 }],
    [/וו/y, { v: 0, vו: 0.1, וv: 0.1 }],
    [/ו/y, { ו: 0, v: 0.1 }],
  ],
  ז: [[/זש/y, { ž: 0 }]],
  ח: [[/ח/y, { x: 0 }]],
  ט: [
    [/טש/y, { č: 0, tש: 0.1 }],
    [/ט[סצ]/y, { c: 0, ts: 0 }],
    [/ט/y, { t: 0 }],
  ],
  י: [
    [/^י/y, { y: 0, i: 0.15 }],
    [/יי/y, { עי: 0 }],
  ],
  ל: [[/ל/y, { l: 0 }]],
  מ: [
    [/מ(?=[בפ])/y, { m: 0, n: 0.3 }],
    [/מ/y, { m: 0 }],
  ],
  נ: [[/נ/y, { n: 0 }]],
  ס: [[/ס/y, { s: 0 }]],
  ק: [[/ק/y, { k: 0 }]],
  ר: [[/ר/y, { r: 0 }]],
  ת: [
    [/^ת/y, { t: 0 }],
    [/תש/y, { tש: 0, č: 0, š: 0.3 }],
    [/ת/y, { t: 0, s: 0.1 }],
  ],
};

export const SPELLING_RULES = { ...LATIN_RULES, ...HEBREW_RULES };
