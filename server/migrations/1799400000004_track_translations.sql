-- Up Migration
ALTER TABLE tracks
  ADD COLUMN localized_summaries jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN localized_series jsonb NOT NULL DEFAULT '{}';

-- Without a fingerprint, a track's next import rebuilds its search_text.
DELETE FROM track_sources;

-- Down Migration
ALTER TABLE tracks DROP COLUMN localized_summaries, DROP COLUMN localized_series;
