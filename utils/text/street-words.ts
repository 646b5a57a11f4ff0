/** Each entry is a normalized word of an address, then its abbreviations. */
const STREET_WORD_GROUPS = [
  'apartment apt, avenue ave av, boulevard blvd bd, chemin ch, circle cir, close cl, court ct',
  'crescent cres, drive dr, expressway expy, gardens gdns, heights hts, highway hwy, lane ln',
  'mount mt, park pk, parkway pkwy pky, place pl, plaza plz, road rd, route rte rt, saint st',
  'sainte ste, square sq, strasse str, street st str, terrace ter, turnpike tpke',
  'north n, south s, east e, west w',
  'רחוב רח, שדרות שד, סמטת סמ',
]
  .flatMap((line) => line.split(', '))
  .map((group) => group.split(' '));

/** Returns the other forms of a normalized word of an address: `road` for `rd`, and the reverse. */
export function getEquivalentStreetWords(word: string): string[] {
  return STREET_WORD_GROUPS.filter((group) => group.includes(word))
    .flat()
    .filter((otherWord) => otherWord !== word);
}
