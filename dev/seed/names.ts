import type { BilingualText } from './seed.types';

export type Script = 'latin' | 'hebrew';

/** The spellings of one name, the most common first. */
type NameSpellings = Record<Script, string[]>;

/** Parses whitespace-separated `latin:hebrew` entries, in which `/` separates spellings. */
export function parseNames(text: string): NameSpellings[] {
  return Array.from(text.matchAll(/(\S+):(\S+)/g), ([, latin = '', hebrew = '']) => ({
    latin: latin.split('/'),
    hebrew: hebrew.split('/'),
  }));
}

function getCommonSpelling({ latin, hebrew }: NameSpellings): BilingualText {
  return [latin[0] ?? '', hebrew[0] ?? ''];
}

/** The most common name first. */
export const MALE_NAME_SPELLINGS = parseNames(`
  Moshe/Moishe/Moïse:משה/מֹשֶׁה Yosef/Joseph:יוסף/יוֹסֵף Avrohom/Avraham/Abraham:אברהם/אַבְרָהָם
  Yaakov/Jacob/Ya'akov:יעקב Chaim/Haïm:חיים/חַיִּים Dovid/David:דוד/דָּוִד Yitzchok/Isaac:יצחק
  Shmuel/Samuel:שמואל Menachem/Mendel:מנחם Shlomo/Solomon:שלמה Mordechai:מרדכי Yisroel/Israël:ישראל
  Aharon/Aron:אהרן Eliezer:אליעזר Meir/Meyer:מאיר Tzvi/Zvi:צבי Yehuda:יהודה Shimon:שמעון
  Boruch/Baruch:ברוך Pinchas:פנחס Naftali:נפתלי Yoel/Joël:יואל Zev:זאב Efraim/Ephraim:אפרים
  Reuven:ראובן Binyomin/Benjamin:בנימין Asher/Usher:אשר Akiva:עקיבא Aryeh:אריה Dov:דב Gershon:גרשון
  Eliyahu:אליהו Hershel:הערשל Levi:לוי Nachman:נחמן Nosson:נתן Refoel:רפאל Sholom:שלום Simcha:שמחה
  Yechiel:יחיאל Yehoshua:יהושע Zalman:זלמן
`);

/** The most common name first. */
export const FEMALE_NAME_SPELLINGS = parseNames(`
  Sarah/Sury:שרה/שָׂרָה Rivka/Rivky:רבקה Rochel/Rachel:רחל/רָחֵל Leah/Léa:לאה Chana/Hannah:חנה
  Miriam:מרים Esther/Esty:אסתר Chaya:חיה Malka:מלכה Devorah:דבורה Faigy:פייגא Gitty:גיטל Bracha:ברכה
  Nechama:נחמה Tova:טובה Yehudis:יהודית Shoshana:שושנה Naomi/Noémie:נעמי Baila:ביילא Batsheva:בת־שבע
  Dina:דינה Hadassah:הדסה Hindy:הינדי Pessy:פסי Shifra:שפרה Tzipora:ציפורה
`);

export const MALE_NAMES = MALE_NAME_SPELLINGS.map(getCommonSpelling);
export const FEMALE_NAMES = FEMALE_NAME_SPELLINGS.map(getCommonSpelling);

/** Excludes the surnames of featured listings, so that a search for one of those has one result. */
export const SURNAMES = parseNames(`
  Abramowitz:אברמוביץ Ackerman:אקרמן Amar:עמר Appelbaum:אפלבוים Ashkenazi:אשכנזי Auerbach:אוירבך
  Azoulay:אזולאי Bamberger:במברגר Baum:באום Ben-David:בן־דוד Berger:ברגר Berkowitz:ברקוביץ
  Bernstein:ברנשטיין Birnbaum:בירנבוים Biton:ביטון Blau:בלוי Bloch:בלוך Blumenthal:בלומנטל
  Braun:בראון Brody:ברודי Cohen:כהן Dahan:דהן Davidowitz:דוידוביץ Deutsch:דויטש Diamant:דיאמנט
  Drucker:דרוקר Edelstein:אדלשטיין Ehrlich:ארליך Eisenberg:אייזנברג Elbaz:אלבז Engel:אנגל
  Epstein:אפשטיין Farkas:פרקש Feder:פדר Feinberg:פיינברג Feldman:פלדמן Fink:פינק Fischer:פישר
  Frankel:פרנקל Freund:פריינד Fried:פריד Friedman:פרידמן Fuchs:פוקס Gabbai:גבאי Gelber:גלבר
  Glick:גליק Goldberg:גולדברג Goldman:גולדמן Goldstein:גולדשטיין Gottlieb:גוטליב
  Greenberg:גרינברג Greenfeld:גרינפלד Gross:גרוס Grünwald:גרינוולד Gutman:גוטמן Haddad:חדד
  Halpern:הלפרן Heller:הלר Herzog:הרצוג Hirsch:הירש Hoffman:הופמן Horowitz:הורוביץ
  Hurwitz:הורוויץ Jacobs:ג׳ייקובס Jaffe:יפה Kagan:קגן Kahan:כהנא Kaplan:קפלן Katz:כ״ץ
  Kaufman:קאופמן Kessler:קסלר Klein:קליין Kohn:קאהן Kornfeld:קורנפלד Kramer:קרמר Kraus:קראוס
  Landau:לנדאו Lefkowitz:לפקוביץ Lerner:לרנר Levin:לוין Levy:לוי Lichtenstein:ליכטנשטיין
  Lieberman:ליברמן Lipschitz:ליפשיץ Löwy:לעווי Mandel:מנדל Margolis:מרגוליס Markowitz:מרקוביץ
  Mayer:מאייר Miller:מילר Mizrahi:מזרחי Moskowitz:מוסקוביץ Neuman:נוימן Nussbaum:נוסבוים
  Ohana:אוחנה Oppenheim:אופנהיים Peretz:פרץ Pollak:פולק Rabinowitz:רבינוביץ Rappaport:רפפורט
  Reich:רייך Roth:רוט Rothman:רוטמן Rubin:רובין Salomon:סלומון Schechter:שכטר
  Schlesinger:שלזינגר Schreiber:שרייבר Schwartz:שוורץ Schwarz:שווארץ Segal:סגל Shapiro:שפירא
  Silber:זילבר Singer:זינגר Sofer:סופר Spira:שפירא Spitzer:שפיצר Stein:שטיין Steinberg:שטיינברג
  Stern:שטרן Strauss:שטראוס Tauber:טאובר Toledano:טולדנו Turgeman:תורג׳מן Ungar:אונגר Vogel:פוגל
  Wachs:וקס Wasserman:וסרמן Weber:ובר Weinberg:ויינברג Weinstock:ויינשטוק Weiss:וייס Weisz:ווייס
  Wertheimer:ורטהיימר Wolf:וולף Zimmerman:צימרמן Zucker:צוקר Zweig:צווייג
`).map(getCommonSpelling);
