import { array, number, object, string, type ObjectSchema } from 'yup';

import type { components } from '@/types/api.generated';

type Schemas = components['schemas'];

const communityIdSchema = string()
  .matches(/^[a-z0-9]+(-[a-z0-9]+)*$/)
  .max(64)
  .required();

const countSchema = number().integer().min(0).required();

const dateTimeSchema = string().datetime({ allowOffset: true });

const communitySchema: ObjectSchema<Schemas['Community']> = object({
  id: communityIdSchema,
  name: string().required(),
  hebrewName: string(),
  region: string().defined(),
  countryCode: string()
    .matches(/^[A-Z]{2}$/)
    .required(),
  timeZone: string(),
  lat: number(),
  lng: number(),
  dataVersion: countSchema.min(1),
  // The limit is checked for each download, so that one community cannot invalidate the list.
  listingCount: countSchema,
  sizeBytes: countSchema,
  sha256: string()
    .matches(/^[0-9a-f]{64}$/)
    .required(),
});

const noticeSchema: ObjectSchema<Schemas['Notice']> = object({
  id: string().required(),
  communityId: communityIdSchema,
  kind: string().oneOf(['event', 'promotion']).required(),
  title: string().defined(),
  body: string().defined(),
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema,
  publishedAt: dateTimeSchema.required(),
});

export const communityListSchema = array(communitySchema.required()).required();

export const noticeListSchema = array(noticeSchema.required()).required();

export const liveMessageSchema: ObjectSchema<Schemas['LiveMessage']> = object({
  type: string().oneOf(['directory', 'notices']).required(),
  communityId: communityIdSchema,
  dataVersion: number().integer(),
});
