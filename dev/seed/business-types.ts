export interface BusinessType {
  businessType: string;
  /** Joined with the owner's surname to form the business's name. */
  tradeName: string;
  keywords: string[];
}

export const ENGLISH_BUSINESS_TYPES: readonly BusinessType[] = [
  {
    businessType: 'Bakery',
    tradeName: 'Bakery',
    keywords: ['challah', 'cakes', 'rolls', 'cookies'],
  },
  {
    businessType: 'Grocery',
    tradeName: 'Kosher Market',
    keywords: ['produce', 'dairy', 'delivery'],
  },
  {
    businessType: 'Health',
    tradeName: 'Family Clinic',
    keywords: ['doctor', 'pediatrics', 'urgent care'],
  },
  {
    businessType: 'Repairs',
    tradeName: 'Home Repairs',
    keywords: ['plumber', 'electrician', 'boilers', 'locks'],
  },
  {
    businessType: 'Clothing',
    tradeName: 'Clothing',
    keywords: ['suits', 'hats', 'children', 'alterations'],
  },
  { businessType: 'Butcher', tradeName: 'Meats', keywords: ['glatt', 'poultry', 'deli'] },
  { businessType: 'Restaurant', tradeName: 'Grill', keywords: ['takeout', 'shawarma', 'cholent'] },
  {
    businessType: 'Judaica',
    tradeName: 'Judaica',
    keywords: ['seforim', 'tefillin', 'mezuzah', 'silver'],
  },
  {
    businessType: 'Pharmacy',
    tradeName: 'Pharmacy',
    keywords: ['prescriptions', 'vitamins', 'delivery'],
  },
  {
    businessType: 'Catering',
    tradeName: 'Caterers',
    keywords: ['weddings', 'kiddush', 'sheva brachos'],
  },
  {
    businessType: 'Car Service',
    tradeName: 'Car Service',
    keywords: ['taxi', 'airport', 'minivan'],
  },
  {
    businessType: 'Real Estate',
    tradeName: 'Realty',
    keywords: ['rentals', 'apartments', 'mortgages'],
  },
  {
    businessType: 'Accounting',
    tradeName: '& Co. Accountants',
    keywords: ['tax', 'payroll', 'bookkeeping'],
  },
  {
    businessType: 'School',
    tradeName: 'Preschool',
    keywords: ['playgroup', 'kindergarten', 'day camp'],
  },
  { businessType: 'Synagogue', tradeName: 'Shtiebel', keywords: ['shul', 'minyan', 'daf yomi'] },
  {
    businessType: 'Gemach',
    tradeName: 'Family Gemach',
    keywords: ['tables', 'chairs', 'baby equipment'],
  },
];

export const HEBREW_BUSINESS_TYPES: readonly BusinessType[] = [
  { businessType: 'מאפייה', tradeName: 'מאפיית', keywords: ['חלות', 'עוגות', 'לחמניות'] },
  { businessType: 'מכולת', tradeName: 'מינימרקט', keywords: ['ירקות', 'מוצרי חלב', 'משלוחים'] },
  { businessType: 'בריאות', tradeName: 'מרפאת', keywords: ['רופא', 'ילדים', 'רפואה דחופה'] },
  { businessType: 'תיקונים', tradeName: 'תיקוני', keywords: ['אינסטלטור', 'חשמלאי', 'דודים'] },
  { businessType: 'ביגוד', tradeName: 'הלבשת', keywords: ['חליפות', 'כובעים', 'ילדים'] },
  { businessType: 'אטליז', tradeName: 'אטליז', keywords: ['גלאט', 'עופות', 'בשר'] },
  { businessType: 'מסעדה', tradeName: 'מסעדת', keywords: ['אוכל מוכן', 'שווארמה', 'צ׳ולנט'] },
  { businessType: 'יודאיקה', tradeName: 'תשמישי קדושה', keywords: ['ספרים', 'תפילין', 'מזוזות'] },
  {
    businessType: 'בית מרקחת',
    tradeName: 'בית מרקחת',
    keywords: ['מרשמים', 'ויטמינים', 'משלוחים'],
  },
  { businessType: 'קייטרינג', tradeName: 'קייטרינג', keywords: ['חתונות', 'קידושים', 'שבע ברכות'] },
  { businessType: 'הסעות', tradeName: 'הסעות', keywords: ['מונית', 'שדה תעופה', 'מיניבוס'] },
  { businessType: 'נדל״ן', tradeName: 'תיווך', keywords: ['השכרה', 'דירות', 'משכנתאות'] },
  {
    businessType: 'ראיית חשבון',
    tradeName: 'רואי חשבון',
    keywords: ['מסים', 'שכר', 'הנהלת חשבונות'],
  },
  { businessType: 'חינוך', tradeName: 'גן', keywords: ['מעון', 'צהרון', 'קייטנה'] },
  { businessType: 'בית כנסת', tradeName: 'בית מדרש', keywords: ['מניין', 'שיעורים', 'דף יומי'] },
  { businessType: 'גמ״ח', tradeName: 'גמ״ח', keywords: ['שולחנות', 'כיסאות', 'ציוד לתינוקות'] },
];
