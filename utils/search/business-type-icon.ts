import type { IconName } from '@/types/ui.types';
import { getSortKey } from '@/utils/text/words';

/** Editors type business types freely, so each icon lists the starts of the words that suggest it. */
const ICON_PREFIXES: [IconName, string[]][] = [
  ['medical-outline', ['emergenc', 'חירום', 'הצלה']],
  ['cafe-outline', ['bake', 'cafe', 'coffee', 'מאפי', 'קונדיטורי', 'קפה']],
  ['basket-outline', ['grocer', 'supermarket', 'produce', 'מכולת', 'סופרמרקט', 'מינימרקט']],
  ['medkit-outline', ['pharmac', 'מרקחת']],
  ['pulse-outline', ['health', 'doctor', 'medic', 'dent', 'clinic', 'בריאות', 'רפוא', 'רופא']],
  ['construct-outline', ['repair', 'plumb', 'electric', 'hardware', 'תיקונ', 'שיפוצ', 'חשמל']],
  ['shirt-outline', ['cloth', 'shoe', 'tailor', 'ביגוד', 'הלבשה', 'הנעלה']],
  ['fish-outline', ['fish', 'דגים']],
  ['fast-food-outline', ['butcher', 'meat', 'pizz', 'אטליז', 'בשר', 'פיצ']],
  ['restaurant-outline', ['restaurant', 'takeout', 'מסעד']],
  ['wine-outline', ['cater', 'wine', 'hall', 'קייטרינג', 'יינות', 'אולמ']],
  ['book-outline', ['judaica', 'book', 'seforim', 'יודאיקה', 'ספרים', 'תשמישי']],
  ['car-outline', ['car service', 'taxi', 'auto', 'transport', 'הסעות', 'מוני', 'רכב']],
  ['home-outline', ['real estate', 'realt', 'furniture', 'נדל״ן', 'תיווך', 'רהיט']],
  ['calculator-outline', ['account', 'financ', 'insur', 'חשבונ', 'ביטוח']],
  ['school-outline', ['school', 'educat', 'yeshiv', 'חינוך', 'ישיב', 'תלמוד']],
  ['library-outline', ['synagogue', 'shul', 'כנסת', 'מדרש']],
  ['heart-outline', ['gemach', 'charit', 'chesed', 'גמ״ח', 'חסד', 'צדקה']],
];

const ICON_PATTERNS = ICON_PREFIXES.map(([icon, prefixes]) => ({
  icon,
  pattern: new RegExp(`(?:^| )(?:${prefixes.map(getSortKey).join('|')})`),
}));

export function getBusinessTypeIcon(businessType: string): IconName {
  const words = getSortKey(businessType);
  return ICON_PATTERNS.find(({ pattern }) => pattern.test(words))?.icon ?? 'storefront-outline';
}
