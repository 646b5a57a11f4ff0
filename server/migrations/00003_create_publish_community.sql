-- publish_community and its steps. A refusal has one of these SQLSTATE codes:
--   KK001  the community does not exist
--   KK002  the drafts are empty, invalid or over a limit
--   KK003  more than 20% of the published listings would be removed

-- +goose Up

CREATE TYPE publish_result AS (
  data_version integer,
  listing_count integer,
  changed_count integer,
  removed_count integer
);

-- Each listed draft as the Listing of openapi.yaml, without updatedVersion.
CREATE VIEW listing_documents AS
SELECT community_id, listings.id, display_name, coalesce(last_name, display_name) AS sort_name,
  phones.phone_count, phones.has_primary_phone,
  json_strip_nulls(row_to_json(listing))::text AS document
FROM listings
CROSS JOIN LATERAL (
  SELECT count(*) AS phone_count, coalesce(bool_or(is_primary), false) AS has_primary_phone,
    json_agg(phone ORDER BY is_primary DESC, listing_phones.id) AS documents
  FROM listing_phones
  CROSS JOIN LATERAL (
    SELECT e164, short_code AS "shortCode", extension, label, is_primary AS "isPrimary"
  ) phone
  WHERE listing_id = listings.id
) phones
CROSS JOIN LATERAL (
  SELECT id,
    kind,
    display_name AS "displayName",
    nullif(last_name, '') AS "lastName",
    nullif(hebrew_name, '') AS "hebrewName",
    nullif(business_type, '') AS "businessType",
    keywords,
    CASE WHEN is_address_hidden THEN '' ELSE street END AS street,
    city,
    CASE WHEN NOT is_address_hidden THEN nullif(postal, '') END AS postal,
    CASE WHEN NOT is_address_hidden THEN lat END AS lat,
    CASE WHEN NOT is_address_hidden THEN lng END AS lng,
    email,
    website,
    nullif(details, '') AS details,
    is_emergency AS "isEmergency",
    phones.documents AS phones
) listing
WHERE NOT is_unlisted;

-- Creates the temporary table draft_snapshot, which the later steps read. The drafts are read in
-- this one statement, so a concurrent edit cannot fall between validation and the file.
-- +goose StatementBegin
CREATE FUNCTION create_draft_snapshot(target_id text, new_version integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  CREATE TEMPORARY TABLE draft_snapshot AS
  WITH drafts AS (
    -- OFFSET 0 stops the planner from building each document once per use.
    SELECT *, sha256(convert_to(document, 'UTF8')) AS content_hash
    FROM (SELECT * FROM listing_documents WHERE community_id = target_id OFFSET 0) documents
    OFFSET 0
  ), compared AS (
    SELECT coalesce(drafts.id, published.listing_id) AS id, drafts.id IS NULL AS is_removed,
      display_name, sort_name, phone_count, has_primary_phone, document, drafts.content_hash,
      CASE WHEN drafts.content_hash = published.content_hash THEN published.updated_version
        ELSE new_version END AS updated_version
    FROM drafts
    -- FULL JOIN cannot run as a nested loop, so stale statistics cannot make it quadratic.
    FULL JOIN (SELECT * FROM published_listings WHERE community_id = target_id) published
      ON published.listing_id = drafts.id
  )
  SELECT id, is_removed, display_name, sort_name, phone_count, has_primary_phone, content_hash,
    updated_version,
    rtrim(convert_to(document, 'UTF8'), '}')
      || convert_to(',"updatedVersion":' || updated_version || E'}\n', 'UTF8') AS line
  FROM compared;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION validate_listing_count(target_id text, listing_count bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF listing_count > 200000 THEN
    RAISE SQLSTATE 'KK002' USING MESSAGE = format(
      'community %L has %s listings; the limit is 200000', target_id, listing_count);
  END IF;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION validate_snapshot_listings(target_id text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  problems text[];
BEGIN
  SELECT array_agg(format('listing %L (%s) %s', id, left(display_name, 60), problem) ORDER BY id)
  INTO problems
  FROM (
    SELECT id, display_name, CASE
      WHEN phone_count = 0 THEN 'has no phone'
      WHEN NOT has_primary_phone THEN 'has no primary phone'
      WHEN phone_count > 20 THEN format('has %s phones; the limit is 20', phone_count)
      WHEN length(line) > 16384 THEN format('is %s bytes; the limit is 16384 (16 KiB)', length(line))
    END AS problem
    FROM draft_snapshot
  ) checked
  WHERE problem IS NOT NULL;

  IF problems IS NOT NULL THEN
    RAISE SQLSTATE 'KK002' USING MESSAGE = format(
      E'community %L has %s invalid listing(s):\n%s',
      target_id, cardinality(problems), array_to_string(problems[1:20], E'\n'));
  END IF;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION refuse_mass_removal(target_id text, removed_count integer) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  published_count integer := (SELECT listing_count FROM published_communities WHERE id = target_id);
BEGIN
  IF removed_count > 0.2 * published_count THEN
    RAISE SQLSTATE 'KK003' USING
      MESSAGE = format('publishing %L would remove %s of its %s listings, which is over 20%%',
        target_id, removed_count, published_count),
      HINT = format('To confirm, run SELECT * FROM publish_community(%L, allow_mass_removal => true);',
        target_id);
  END IF;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION store_listing_hashes(target_id text, new_version integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO published_listings (community_id, listing_id, content_hash, updated_version)
  SELECT target_id, id, content_hash, new_version
  FROM draft_snapshot
  WHERE updated_version = new_version
  ON CONFLICT (community_id, listing_id) DO UPDATE
  SET content_hash = excluded.content_hash, updated_version = excluded.updated_version;

  -- Removed listings now have no hash, so deleting them needs no join that could be quadratic.
  DELETE FROM published_listings WHERE community_id = target_id AND content_hash IS NULL;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION store_directory_file(target_id text, result publish_result, editor_name text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  header text := format(E'{"formatVersion":1,"communityId":%s,"dataVersion":%s,"listingCount":%s}\n',
    to_json(target_id), result.data_version, result.listing_count);
  file_content bytea;
BEGIN
  -- The explicit collations make the file independent of the database's locale.
  SELECT convert_to(header, 'UTF8') || coalesce(string_agg(line, ''
    ORDER BY sort_name COLLATE "und-x-icu", display_name COLLATE "und-x-icu", id COLLATE "C"), '')
  INTO file_content
  FROM draft_snapshot
  WHERE NOT is_removed;

  INSERT INTO directory_versions (community_id, version, sha256, size_bytes,
    listing_count, changed_count, removed_count, published_by)
  VALUES (target_id, result.data_version, encode(sha256(file_content), 'hex'), length(file_content),
    result.listing_count, result.changed_count, result.removed_count, editor_name);

  INSERT INTO directory_files (community_id, version, content)
  VALUES (target_id, result.data_version, file_content)
  ON CONFLICT (community_id) DO UPDATE SET version = excluded.version, content = excluded.content;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION publish_community(
  target_id text,
  allow_mass_removal boolean DEFAULT false,
  editor_name text DEFAULT session_user
) RETURNS publish_result
LANGUAGE plpgsql SECURITY DEFINER
SET search_path = public, pg_temp
SET jit = off
SET work_mem = '64MB' -- Sorts the file of 100,000 listings without writing it to disk.
SET extra_float_digits = 1 -- Coordinates, and so hashes, must not depend on the caller's setting.
AS $$
DECLARE
  current_version integer;
  result publish_result;
BEGIN
  -- Serializes publishes. FOR UPDATE would also block the foreign key check of a listing insert.
  PERFORM FROM communities WHERE id = target_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE SQLSTATE 'KK001' USING MESSAGE = format('community %L does not exist', target_id);
  END IF;
  SELECT coalesce(max(version), 0) INTO current_version
  FROM directory_versions WHERE community_id = target_id;

  -- Refuses an oversized community before the slow step. The snapshot's count is the binding one.
  PERFORM validate_listing_count(target_id, count(*))
  FROM listings WHERE community_id = target_id AND NOT is_unlisted;

  PERFORM create_draft_snapshot(target_id, current_version + 1);
  SELECT current_version,
    count(*) FILTER (WHERE NOT is_removed),
    count(*) FILTER (WHERE NOT is_removed AND updated_version > current_version),
    count(*) FILTER (WHERE is_removed)
  INTO result FROM draft_snapshot;

  IF current_version = 0 AND result.listing_count = 0 THEN
    RAISE SQLSTATE 'KK002' USING MESSAGE = format('community %L has no listings to publish', target_id);
  END IF;
  PERFORM validate_listing_count(target_id, result.listing_count);
  PERFORM validate_snapshot_listings(target_id);
  IF allow_mass_removal IS NOT TRUE THEN
    PERFORM refuse_mass_removal(target_id, result.removed_count);
  END IF;

  IF result.changed_count + result.removed_count > 0 THEN
    result.data_version := current_version + 1;
    PERFORM store_listing_hashes(target_id, result.data_version);
    PERFORM store_directory_file(target_id, result, editor_name);
    PERFORM pg_notify('directory_published', target_id);
  END IF;
  DROP TABLE draft_snapshot;
  RETURN result;
END $$;
-- +goose StatementEnd

COMMENT ON FUNCTION publish_community IS
  'Publishes the drafts of target_id as a new version. Unchanged drafts keep the current version.';

REVOKE EXECUTE ON FUNCTION publish_community FROM PUBLIC;
