import type { SeedListing, SeedPhone } from './seed.types';

const RESIDENCE = { kind: 'residential' as const, keywords: [], isEmergency: false };
const BUSINESS = { kind: 'business' as const, isEmergency: false };
const BAKERY = { ...BUSINESS, businessType: 'Bakery' };
const EMERGENCY = {
  kind: 'business' as const,
  businessType: 'Emergency',
  street: '',
  details: 'Sample entry. This is not a real emergency number.',
  isEmergency: true,
};

/** Every community lists these three, with its own numbers. */
export const EMERGENCY_ORGANIZATIONS = {
  ambulance: {
    ...EMERGENCY,
    displayName: 'Volunteer Ambulance',
    hebrewName: 'אמבולנס מתנדבים',
    keywords: ['hatzalah', 'medical', 'sample'],
  },
  patrol: {
    ...EMERGENCY,
    displayName: 'Safety Patrol',
    hebrewName: 'משמר השכונה',
    keywords: ['shomrim', 'security', 'sample'],
  },
  roadside: {
    ...EMERGENCY,
    displayName: 'Volunteer Roadside Help',
    hebrewName: 'סיוע בדרכים',
    keywords: ['chaverim', 'lockout', 'sample'],
  },
};

const MONSEY = { communityId: 'monsey', city: 'Monsey', postal: '10952' };
const LAKEWOOD = { communityId: 'lakewood', city: 'Lakewood', postal: '08701' };
const ANTWERP = { communityId: 'antwerp', city: 'Antwerp', postal: '2018' };
const JERUSALEM = { communityId: 'jerusalem', city: 'ירושלים' };

function createPrimaryPhone(label: SeedPhone['label'], e164: string): SeedPhone & { e164: string } {
  return { e164, label, isPrimary: true };
}

/** Numbers of sample contacts and calls that no listing has. */
export const UNLISTED_NUMBERS = { unknownCaller: '+19175550149', chayaRosen: '+18455550118' };

/** Fixed rows for tests and screenshots. No generated listing has their surnames or numbers. */
export const FEATURED_LISTINGS = {
  dovidRosenfeld: {
    ...RESIDENCE,
    ...MONSEY,
    id: 'dovid-rosenfeld',
    displayName: 'Dovid Rosenfeld',
    lastName: 'Rosenfeld',
    hebrewName: 'דוד רוזנפלד',
    street: '18 Alder Lane',
    phones: [createPrimaryPhone('home', '+18455550142')],
  },
  adlerFamily: {
    ...RESIDENCE,
    ...MONSEY,
    id: 'adler-family',
    displayName: 'Shloime & Miriam Adler',
    lastName: 'Adler',
    hebrewName: 'שלמה ומרים אדלר',
    street: '27 Juniper Avenue',
    phones: [createPrimaryPhone('mobile', '+18455550147')],
  },
  leahFeldheim: {
    ...RESIDENCE,
    ...MONSEY,
    id: 'leah-feldheim',
    displayName: 'Leah Feldheim',
    lastName: 'Feldheim',
    hebrewName: 'לאה פלדהיים',
    street: '42 Rosendale Rd',
    phones: [createPrimaryPhone('home', '+18455550163')],
  },
  shaindyGelbman: {
    ...RESIDENCE,
    ...MONSEY,
    id: 'shaindy-gelbman',
    displayName: 'Shaindy Gelbman',
    lastName: 'Gelbman',
    hebrewName: 'שיינדי גלבמן',
    street: '6 Alder Lane',
    phones: [createPrimaryPhone('mobile', '+18455550171')],
  },
  yitzchokTannenbaum: {
    ...RESIDENCE,
    ...MONSEY,
    id: 'yitzchok-tannenbaum',
    displayName: 'Yitzchok Tannenbaum',
    lastName: 'Tannenbaum',
    hebrewName: 'יצחק טננבאום',
    street: '55 Juniper Avenue',
    phones: [createPrimaryPhone('home', '+18455550156')],
  },
  avrohomRosenblatt: {
    ...RESIDENCE,
    ...LAKEWOOD,
    id: 'avrohom-rosenblatt',
    displayName: 'Avrohom Rosenblatt',
    lastName: 'Rosenblatt',
    hebrewName: 'אברהם רוזנבלט',
    street: '7 Quince Court',
    phones: [createPrimaryPhone('home', '+17325550112')],
  },
  tovaRoizen: {
    ...RESIDENCE,
    ...LAKEWOOD,
    id: 'tova-roizen',
    displayName: 'Tova Roizen',
    lastName: 'Roizen',
    hebrewName: 'טובה רויזן',
    street: '63 Larch Street',
    phones: [createPrimaryPhone('mobile', '+17325550137')],
  },
  mendelRozen: {
    ...RESIDENCE,
    ...ANTWERP,
    id: 'mendel-rozen',
    displayName: 'Mendel Rozen',
    lastName: 'Rozen',
    hebrewName: 'מנדל רוזן',
    street: '9 Lindenhof',
    phones: [createPrimaryPhone('home', '+3235550129')],
  },
  elchananVaknin: {
    ...RESIDENCE,
    ...JERUSALEM,
    id: 'elchanan-vaknin',
    displayName: 'אלחנן וקנין',
    lastName: 'וקנין',
    street: 'ההדס 12',
    phones: [createPrimaryPhone('home', '+97225550134')],
  },
  goldenCrustBakery: {
    ...BAKERY,
    ...MONSEY,
    id: 'golden-crust-bakery',
    displayName: 'Golden Crust Bakery',
    keywords: ['challah', 'rugelach'],
    street: '214 Juniper Avenue',
    lat: 41.1132,
    lng: -74.0671,
    email: 'orders@goldencrust.example',
    website: 'https://goldencrust.example',
    details: 'Sunday to Thursday 6 AM to 7 PM, Friday until 1 PM. Closed on Shabbos.',
    phones: [
      createPrimaryPhone('work', '+18455550126'),
      { e164: '+18455550127', label: 'mobile', isPrimary: false },
      { e164: '+18455550128', label: 'fax', isPrimary: false },
    ],
  },
  challahCorner: {
    ...BAKERY,
    ...LAKEWOOD,
    id: 'challah-corner',
    displayName: 'The Challah Corner',
    keywords: ['rolls', 'babka'],
    street: '5 Quince Court',
    phones: [createPrimaryPhone('work', '+17325550121')],
  },
  sevenGrains: {
    ...BAKERY,
    ...LAKEWOOD,
    id: 'seven-grains',
    displayName: 'Seven Grains',
    keywords: ['spelt challah'],
    street: '88 Larch Street',
    phones: [createPrimaryPhone('work', '+17325550177')],
  },
  perlmansBakeShop: {
    ...BAKERY,
    ...ANTWERP,
    id: 'perlmans-bake-shop',
    displayName: 'Perlman’s Bake Shop',
    keywords: ['challah', 'cakes'],
    street: '31 Lindenhof',
    phones: [createPrimaryPhone('work', '+3235550131')],
  },
  yosefBrandler: {
    ...BUSINESS,
    ...MONSEY,
    id: 'yosef-brandler',
    displayName: 'Dr. Yosef Brandler',
    lastName: 'Brandler',
    hebrewName: 'ד״ר יוסף ברנדלר',
    businessType: 'Health',
    keywords: ['doctor', 'pediatrics'],
    street: '120 Juniper Avenue',
    phones: [
      createPrimaryPhone('work', '+18455550185'),
      { e164: '+18455550186', extension: '2104', label: 'other', isPrimary: false },
    ],
  },
  larchStreetOutfitters: {
    ...BUSINESS,
    ...LAKEWOOD,
    id: 'larch-street-outfitters',
    displayName: 'Larch Street Outfitters',
    businessType: 'Clothing',
    keywords: ['coats', 'children'],
    street: '90 Larch Street',
    phones: [createPrimaryPhone('work', '+17325550190')],
  },
  hadasTaxis: {
    ...BUSINESS,
    ...JERUSALEM,
    id: 'hadas-taxis',
    displayName: 'מוניות ההדס',
    businessType: 'הסעות',
    keywords: ['מונית', 'שדה תעופה'],
    street: 'ההדס 3',
    phones: [
      createPrimaryPhone('work', '+97225550150'),
      { shortCode: '*5501', label: 'other', isPrimary: false },
    ],
  },
  volunteerAmbulance: {
    ...EMERGENCY_ORGANIZATIONS.ambulance,
    ...MONSEY,
    id: 'volunteer-ambulance',
    phones: [createPrimaryPhone('work', '+18455550100')],
  },
  safetyPatrol: {
    ...EMERGENCY_ORGANIZATIONS.patrol,
    ...MONSEY,
    id: 'safety-patrol',
    phones: [createPrimaryPhone('work', '+18455550101')],
  },
  roadsideHelp: {
    ...EMERGENCY_ORGANIZATIONS.roadside,
    ...MONSEY,
    id: 'roadside-help',
    phones: [createPrimaryPhone('work', '+18455550102')],
  },
} satisfies Record<string, SeedListing>;
