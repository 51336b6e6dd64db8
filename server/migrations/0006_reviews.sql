CREATE TYPE review_kind AS ENUM ('flagged_media', 'integrity_failure', 'job_blocker', 'auto_closed_shift');

CREATE TABLE review_entries (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    kind review_kind NOT NULL,
    job_id uuid REFERENCES jobs ON DELETE CASCADE,
    media_id uuid REFERENCES media ON DELETE CASCADE,
    job_event_id bigint REFERENCES job_events ON DELETE CASCADE,
    shift_id uuid REFERENCES shifts ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    reviewed_at timestamptz
);
CREATE INDEX review_entries_business_idx ON review_entries (business_id, created_at DESC, id DESC) WHERE reviewed_at IS NULL;
CREATE INDEX review_entries_media_idx ON review_entries (media_id);
CREATE INDEX review_entries_shift_idx ON review_entries (shift_id);
