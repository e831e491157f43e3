-- Up Migration
CREATE TABLE tracks (
  id text PRIMARY KEY,
  title text NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('sound', 'music', 'story', 'kidsStory', 'meditation', 'brainwave')),
  category text NOT NULL,
  language text NOT NULL,
  duration_sec integer,
  premium boolean NOT NULL,
  localized_titles jsonb NOT NULL,
  summary text,
  icon text,
  credits jsonb NOT NULL,
  age_range text,
  series text,
  position integer,
  audio_file text NOT NULL,
  audio_size_bytes integer NOT NULL,
  preview_file text,
  cover_file text,
  transcript_file text,
  search_text text NOT NULL
);

-- Lets an import skip a track whose manifest entry and source files have not changed.
CREATE TABLE track_sources (
  track_id text PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
  fingerprint text NOT NULL
);

-- One row that changes with every write to tracks. It invalidates each instance's catalog cache.
CREATE TABLE catalog_revision (revision bigint NOT NULL);
INSERT INTO catalog_revision (revision) VALUES (0);

CREATE FUNCTION update_catalog_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_revision SET revision = txid_current() WHERE revision <> txid_current();
  RETURN NULL;
END
$$;

CREATE TRIGGER tracks_update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON tracks
FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();

-- Down Migration
DROP TABLE catalog_revision, track_sources, tracks;
DROP FUNCTION update_catalog_revision;
