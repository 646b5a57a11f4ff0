import type { components } from '@/types/api.generated';

type Schemas = components['schemas'];

export type SeedPhone = Schemas['ListingPhone'];

export type SeedListing = Omit<Schemas['Listing'], 'updatedVersion'> & { communityId: string };

export type BilingualText = readonly [latin: string, hebrew: string];

export interface SeedCommunity extends Required<
  Omit<Schemas['Community'], 'dataVersion' | 'sizeBytes' | 'sha256'>
> {
  city: string;
  postal: string;
  streets: readonly string[];
  /** E.164 patterns in order of use. Each trailing `#` stands for any digit. */
  landlineRanges: readonly string[];
  mobileRanges: readonly string[];
}

export interface SeedNotice extends Pick<
  Schemas['Notice'],
  'id' | 'communityId' | 'kind' | 'title' | 'body'
> {
  /** The notice starts on the next such day after today, in its community's time zone. */
  weekday: 'sunday' | 'monday' | 'tuesday' | 'wednesday';
  startHour: number;
  durationHours?: number;
  publishedHoursAgo: number;
}
