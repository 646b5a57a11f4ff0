import { array, boolean, object, string, type Schema } from 'yup';

import type { Preferences } from '@/types/preferences.types';

const flagSchema = boolean().required();

/** One schema for each field, so that an invalid stored value resets only its own field. */
export const preferenceSchemas: { [Key in keyof Preferences]: Schema<Preferences[Key]> } = {
  isOnboardingComplete: flagSchema,
  communities: array(string().required()).required(),
  searchAllCommunities: flagSchema,
  wifiOnly: flagSchema,
  language: string().oneOf(['en', 'he']).required(),
  callerIdOrder: string().oneOf(['contactFirst', 'listingFirst']).required(),
  notifyEvents: flagSchema,
  notifyPromotions: flagSchema,
  holdNoticesOnShabbos: flagSchema,
  speedDial: array(
    object({
      digit: string()
        .matches(/^[2-9]$/)
        .required(),
      dialString: string().required(),
    }).required(),
  ).required(),
};
