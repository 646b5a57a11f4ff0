import type { BilingualText } from './seed.types';

export const ENGLISH_STREETS = [
  'Aspen Road',
  'Beech Terrace',
  'Birchwood Drive',
  'Cedar Close',
  'Chestnut Avenue',
  'Clover Lane',
  'Dogwood Place',
  'Elm Grove',
  'Fernhill Road',
  'Hawthorn Way',
  'Hazel Court',
  'Highfield Avenue',
  'Laurel Drive',
  'Magnolia Street',
  'Maple Terrace',
  'Meadow Lane',
  'Orchard Street',
  'Parkside Avenue',
  'Poplar Road',
  'Sycamore Drive',
  'Walnut Place',
  'Willow Crescent',
];

export const FRENCH_STREETS = [
  'Rue des Érables',
  'Avenue des Tilleuls',
  'Rue de l’Amandier',
  'Allée des Cèdres',
  'Rue des Châtaigniers',
  'Boulevard des Frênes',
  'Impasse du Verger',
];

export const DUTCH_STREETS = [
  'Beukenlaan',
  'Eikenstraat',
  'Kastanjelei',
  'Wilgenplein',
  'Lange Olmenstraat',
  'Berkenlei',
  'Esdoornweg',
];

export const GERMAN_STREETS = [
  'Ahornstrasse',
  'Birkenweg',
  'Föhrengasse',
  'Lärchenstrasse',
  'Mühlesteig',
  'Ulmenplatz',
];

export const ISRAELI_STREETS: readonly BilingualText[] = [
  ['HaRimon', 'הרימון'],
  ['HaGefen', 'הגפן'],
  ['HaTe’ena', 'התאנה'],
  ['HaZayit', 'הזית'],
  ['HaTamar', 'התמר'],
  ['HaShaked', 'השקד'],
  ['Rabbi Akiva', 'רבי עקיבא'],
  ['Rashi', 'רש״י'],
  ['HaRambam', 'הרמב״ם'],
  ['Chazon Ish', 'חזון איש'],
  ['Sfat Emet', 'שפת אמת'],
  ['Or HaChaim', 'אור החיים'],
  ['Avnei Nezer', 'אבני נזר'],
  ['Netivot HaMishpat', 'נתיבות המשפט'],
  ['Ezra', 'עזרא'],
  ['Nechemia', 'נחמיה'],
  ['Yechezkel', 'יחזקאל'],
  ['Beit Hillel', 'בית הלל'],
];
