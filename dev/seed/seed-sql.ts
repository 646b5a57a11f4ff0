import { SEED_COMMUNITIES } from './communities';
import { createSeedListings } from './listings';
import { createSeedNotices } from './notices';

function formatJsonLiteral(value: unknown): string {
  return `'${JSON.stringify(value).replaceAll("'", "''")}'`;
}

function createCommunitiesSql(): string {
  return `
    INSERT INTO communities (id, name, hebrew_name, region, country_code, time_zone, lat, lng)
    SELECT * FROM json_to_recordset(${formatJsonLiteral(SEED_COMMUNITIES)}) AS seed(
      id text, name text, "hebrewName" text, region text, "countryCode" text, "timeZone" text,
      lat float8, lng float8);`;
}

function createListingsSql(): string {
  const listings = createSeedListings();
  const phones = listings.flatMap((listing) =>
    listing.phones.map((phone) => ({ listingId: listing.id, ...phone })),
  );
  return `
    INSERT INTO listings (id, community_id, kind, display_name, last_name, hebrew_name,
      business_type, keywords, street, city, postal, lat, lng, email, website, details, is_emergency)
    SELECT * FROM json_to_recordset(${formatJsonLiteral(listings)}) AS seed(
      id text, "communityId" text, kind text, "displayName" text, "lastName" text, "hebrewName" text,
      "businessType" text, keywords text[], street text, city text, postal text,
      lat float8, lng float8, email text, website text, details text, "isEmergency" boolean);

    INSERT INTO listing_phones (listing_id, e164, short_code, extension, label, is_primary)
    SELECT * FROM json_to_recordset(${formatJsonLiteral(phones)}) AS seed(
      "listingId" text, e164 text, "shortCode" text, extension text, label text, "isPrimary" boolean);`;
}

function createNoticesSql(): string {
  return `
    INSERT INTO notices (id, community_id, kind, title, body, starts_at, ends_at, published_at)
    SELECT seed.id, "communityId", kind, title, body,
      (local_day + make_interval(hours => "startHour")) AT TIME ZONE time_zone,
      (local_day + make_interval(hours => "startHour" + "durationHours")) AT TIME ZONE time_zone,
      now() - make_interval(hours => "publishedHoursAgo")
    FROM json_to_recordset(${formatJsonLiteral(createSeedNotices())}) AS seed(
      id text, "communityId" text, kind text, title text, body text, weekday text,
      "startHour" integer, "durationHours" integer, "publishedHoursAgo" integer)
    JOIN communities ON communities.id = "communityId"
    JOIN LATERAL (
      SELECT (now() AT TIME ZONE time_zone)::date + generate_series(1, 7) AS local_day
    ) coming_week ON to_char(local_day, 'FMday') = weekday;`;
}

function createPublishSql(): string {
  const statements = SEED_COMMUNITIES.map(
    ({ id }) => `PERFORM publish_community('${id}', editor_name => 'Sample data');`,
  );
  return `DO $$ BEGIN ${statements.join('\n')} END $$;`;
}

/** Returns a psql script that fills and publishes a migrated database in one transaction. */
export function createSeedSql(): string {
  return [
    "SET client_encoding = 'UTF8';",
    'BEGIN;',
    createCommunitiesSql(),
    createListingsSql(),
    createNoticesSql(),
    createPublishSql(),
    'COMMIT;\n',
  ].join('\n');
}
