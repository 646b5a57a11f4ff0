-- +goose Up

CREATE TABLE notices (
  id text PRIMARY KEY DEFAULT generate_id(),
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL DEFAULT '',
  starts_at timestamptz,
  ends_at timestamptz,
  published_at timestamptz NOT NULL DEFAULT now(),
  withdrawn_at timestamptz,
  CONSTRAINT id_must_be_letters_digits_and_hyphens CHECK (id ~ '^[A-Za-z0-9-]+$'),
  CONSTRAINT kind_must_be_event_or_promotion CHECK (kind IN ('event', 'promotion')),
  CONSTRAINT title_must_not_be_blank CHECK (title ~ '\S'),
  CONSTRAINT title_must_have_at_most_200_characters CHECK (length(title) <= 200),
  CONSTRAINT body_must_have_at_most_5000_characters CHECK (length(body) <= 5000),
  CONSTRAINT ends_at_must_not_precede_starts_at CHECK (ends_at >= starts_at),
  -- RFC 3339 cannot express 'infinity' or a five-digit year, so one such row would fail /notices.
  CONSTRAINT dates_must_be_in_the_years_2000_to_2999 CHECK (
    least(starts_at, ends_at, published_at) >= '2000-01-01Z'
    AND greatest(starts_at, ends_at, published_at) < '3000-01-01Z')
);

COMMENT ON COLUMN notices.published_at IS 'A future time schedules the notice.';
COMMENT ON COLUMN notices.withdrawn_at IS 'Any value removes the notice from phones.';

CREATE INDEX ON notices (community_id);
CREATE INDEX ON notices (published_at);

CREATE VIEW visible_notices AS
SELECT id, community_id, kind, title, body, starts_at, ends_at, published_at
FROM notices
WHERE withdrawn_at IS NULL
  AND published_at <= now()
  AND coalesce(ends_at, published_at) > now() - interval '30 days';

-- PostgreSQL merges equal notifications in a transaction, so each community is announced once.
-- +goose StatementBegin
CREATE FUNCTION notify_notices_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('notices_changed', community_id)
  FROM unnest(ARRAY[OLD.community_id, NEW.community_id]) AS community_id
  WHERE community_id IS NOT NULL;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER notify_notices_changed AFTER INSERT OR UPDATE OR DELETE ON notices
FOR EACH ROW EXECUTE FUNCTION notify_notices_changed();
