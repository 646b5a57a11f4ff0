import { SEED_COMMUNITIES } from './communities';
import type { SeedNotice } from './seed.types';

type NoticeTemplate = Omit<SeedNotice, 'id' | 'communityId'>;

/** Fixed rows for tests and screenshots. Monsey and Lakewood have no other notices. */
export const FEATURED_NOTICES = {
  bloodDrive: {
    id: 'blood-drive',
    communityId: 'monsey',
    kind: 'event',
    title: 'Community blood drive',
    body: 'Walk-ins are welcome at Alder Lane Hall. Please bring ID.',
    weekday: 'sunday',
    startHour: 10,
    durationHours: 6,
    publishedHoursAgo: 3,
  },
  thirdChallahFree: {
    id: 'third-challah-free',
    communityId: 'monsey',
    kind: 'promotion',
    title: 'Third challah free',
    body: 'Order ahead from Golden Crust Bakery and collect on Friday morning.',
    weekday: 'wednesday',
    startHour: 7,
    durationHours: 36,
    publishedHoursAgo: 20,
  },
  firstAid: {
    id: 'first-aid',
    communityId: 'lakewood',
    kind: 'event',
    title: 'First aid for parents',
    body: 'A free two-hour class with the volunteer ambulance team.',
    weekday: 'wednesday',
    startHour: 11,
    publishedHoursAgo: 50,
  },
  coatSale: {
    id: 'coat-sale',
    communityId: 'lakewood',
    kind: 'promotion',
    title: 'Winter coat sale',
    body: 'Children’s coats are 30% off at Larch Street Outfitters.',
    weekday: 'sunday',
    startHour: 10,
    durationHours: 104,
    publishedHoursAgo: 75,
  },
} satisfies Record<string, SeedNotice>;

const ENGLISH_TEMPLATES: NoticeTemplate[] = [
  {
    kind: 'event',
    title: 'Evening shiur on the parsha',
    body: 'In the main hall, followed by Maariv. Refreshments will be served.',
    weekday: 'tuesday',
    startHour: 20,
    durationHours: 1,
    publishedHoursAgo: 80,
  },
  {
    kind: 'promotion',
    title: 'Seforim sale',
    body: 'All sets are 20% off at the community hall, with free local delivery.',
    weekday: 'monday',
    startHour: 10,
    durationHours: 80,
    publishedHoursAgo: 100,
  },
];

const HEBREW_TEMPLATES: NoticeTemplate[] = [
  {
    kind: 'event',
    title: 'שיעור בפרשת השבוע',
    body: 'באולם המרכזי, ולאחריו תפילת ערבית. יוגש כיבוד קל.',
    weekday: 'tuesday',
    startHour: 20,
    durationHours: 1,
    publishedHoursAgo: 6,
  },
  {
    kind: 'event',
    title: 'התרמת דם שכונתית',
    body: 'אין צורך להירשם מראש. נא להביא תעודה מזהה.',
    weekday: 'sunday',
    startHour: 16,
    durationHours: 5,
    publishedHoursAgo: 30,
  },
  {
    kind: 'promotion',
    title: 'יריד ספרי קודש',
    body: '20% הנחה על כל הסטים, ומשלוח חינם בתוך העיר.',
    weekday: 'monday',
    startHour: 10,
    durationHours: 80,
    publishedHoursAgo: 55,
  },
];

export function createSeedNotices(): SeedNotice[] {
  return SEED_COMMUNITIES.flatMap(({ id: communityId, countryCode }) => {
    const featuredNotices = Object.values<SeedNotice>(FEATURED_NOTICES).filter(
      (notice) => notice.communityId === communityId,
    );
    if (featuredNotices.length > 0) return featuredNotices;
    const templates = countryCode === 'IL' ? HEBREW_TEMPLATES : ENGLISH_TEMPLATES;
    return templates.map((template, index) => ({
      ...template,
      id: `${communityId}-notice-${index + 1}`,
      communityId,
    }));
  });
}
