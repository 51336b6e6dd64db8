CREATE TYPE media_kind AS ENUM ('photo', 'video');
CREATE TYPE media_phase AS ENUM ('before', 'after');
CREATE TYPE integrity_status AS ENUM ('verified', 'failed');
CREATE TYPE processing_state AS ENUM ('ready', 'stamping', 'failed');
CREATE TYPE review_flag AS ENUM ('off_site', 'mock_location', 'clock_skew', 'uploaded_after_unassignment', 'auto_closed');

-- Holds undeleted items only; a deletion moves the record to media_deletions.
CREATE TABLE media (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    taken_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind media_kind NOT NULL,
    phase media_phase NOT NULL,
    captured_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    accuracy_m float8 NOT NULL,
    address text,
    resolved_address text,
    stamp_text text NOT NULL,
    -- The phone's hash, and the hash of the bytes that arrived. Once they are equal, neither changes.
    sha256 text NOT NULL,
    received_sha256 text NOT NULL,
    signature bytea,
    thumbnail_sha256 text,
    thumbnail_signature bytea,
    stamped_sha256 text,
    stamped_signature bytea,
    duration_s integer,
    distance_m float8 NOT NULL,
    review_flags review_flag[] NOT NULL DEFAULT '{}',
    integrity_status integrity_status NOT NULL,
    integrity_checked_at timestamptz NOT NULL,
    processing_state processing_state NOT NULL DEFAULT 'ready',
    stamp_attempt_count integer NOT NULL DEFAULT 0,
    -- Each *_due_at is when a task may next claim the row, or NULL when no such work is pending.
    stamp_due_at timestamptz,
    address_lookup_due_at timestamptz,
    recheck_due_at timestamptz
);
CREATE INDEX media_job_idx ON media (job_id, captured_at);
CREATE INDEX media_stamp_due_idx ON media (stamp_due_at) WHERE stamp_due_at IS NOT NULL;
CREATE INDEX media_address_lookup_due_idx ON media (address_lookup_due_at) WHERE address_lookup_due_at IS NOT NULL;
CREATE INDEX media_recheck_due_idx ON media (recheck_due_at);

CREATE TABLE media_deletions (
    media_id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    deleted_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sha256 text NOT NULL,
    deleted_at timestamptz NOT NULL,
    -- True until the item's files are removed from the bucket.
    is_purge_pending boolean NOT NULL DEFAULT true
);
CREATE INDEX media_deletions_job_idx ON media_deletions (job_id);
CREATE INDEX media_deletions_purge_idx ON media_deletions (deleted_at) WHERE is_purge_pending;
