const HEBREW_CHARACTER = /[\u0590-\u05ff\ufb1d-\ufb4f]/;

export function containsHebrew(text: string): boolean {
  return HEBREW_CHARACTER.test(text);
}
