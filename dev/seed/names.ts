import type { BilingualText } from './seed.types';

/** Parses whitespace-separated `latin:hebrew` pairs. */
function parseNames(text: string): BilingualText[] {
  return Array.from(text.matchAll(/(\S+):(\S+)/g), ([, latin = '', hebrew = '']) => [
    latin,
    hebrew,
  ]);
}

export const MALE_NAMES = parseNames(`
  Aharon:אהרן Akiva:עקיבא Aryeh:אריה Asher:אשר Avrohom:אברהם Binyomin:בנימין Boruch:ברוך
  Chaim:חיים Dov:דב Dovid:דוד Efraim:אפרים Eliezer:אליעזר Eliyahu:אליהו Gershon:גרשון
  Hershel:הערשל Levi:לוי Meir:מאיר Menachem:מנחם Mordechai:מרדכי Moshe:משה Nachman:נחמן
  Naftali:נפתלי Nosson:נתן Pinchas:פנחס Refoel:רפאל Reuven:ראובן Shimon:שמעון Shlomo:שלמה
  Shmuel:שמואל Sholom:שלום Simcha:שמחה Tzvi:צבי Yaakov:יעקב Yechiel:יחיאל Yehoshua:יהושע
  Yehuda:יהודה Yisroel:ישראל Yitzchok:יצחק Yoel:יואל Yosef:יוסף Zalman:זלמן Zev:זאב
`);

export const FEMALE_NAMES = parseNames(`
  Baila:ביילא Batsheva:בת־שבע Bracha:ברכה Chana:חנה Chaya:חיה Devorah:דבורה Dina:דינה
  Esther:אסתר Faigy:פייגי Gitty:גיטי Hadassah:הדסה Hindy:הינדי Leah:לאה Malka:מלכה Miriam:מרים
  Naomi:נעמי Nechama:נחמה Pessy:פסי Rivka:רבקה Rochel:רחל Sarah:שרה Shifra:שפרה Shoshana:שושנה
  Tova:טובה Tzipora:ציפורה Yehudis:יהודית
`);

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
`);
