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
CREATE INDEX review_entries_job_idx ON review_entries (job_id);
CREATE INDEX review_entries_job_event_idx ON review_entries (job_event_id);
CREATE INDEX review_entries_media_idx ON review_entries (media_id);
CREATE INDEX review_entries_shift_idx ON review_entries (shift_id);

-- An entry follows the history window of its job or shift. With joins, the planner scans both tables.
CREATE FUNCTION list_visible_review_entries(caller_business_id uuid, history_cutoff timestamptz)
RETURNS SETOF review_entries LANGUAGE sql STABLE AS $$
    SELECT entry.* FROM review_entries AS entry
    WHERE entry.business_id = caller_business_id
      AND coalesce(
          (SELECT is_job_visible(jobs, caller_business_id, NULL, history_cutoff) FROM jobs WHERE id = entry.job_id),
          (SELECT is_shift_visible(shifts, caller_business_id, NULL, history_cutoff) FROM shifts WHERE id = entry.shift_id))
$$;
