CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE shift_end_source AS ENUM ('staff', 'automatic', 'deactivation', 'owner');

CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The times that count towards hours.
    started_at timestamptz NOT NULL,
    ended_at timestamptz CHECK (ended_at >= started_at),
    end_source shift_end_source,
    -- The phone's events, as sent and when received. Written once.
    start_occurred_at timestamptz,
    start_received_at timestamptz,
    end_occurred_at timestamptz,
    end_received_at timestamptz,
    -- An open shift is an unbounded range, so this also allows only one per user.
    CONSTRAINT shifts_overlap_excl EXCLUDE USING gist (user_id WITH =, tstzrange(started_at, ended_at) WITH &&)
);
CREATE INDEX shifts_open_idx ON shifts (user_id) WHERE ended_at IS NULL;
CREATE INDEX shifts_business_idx ON shifts (business_id, started_at DESC, id DESC);
CREATE INDEX shifts_user_idx ON shifts (user_id, started_at DESC, id DESC);

CREATE TABLE shift_corrections (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    corrected_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    -- NULL for a missed shift that the owner added.
    old_started_at timestamptz,
    old_ended_at timestamptz,
    new_started_at timestamptz NOT NULL,
    new_ended_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX shift_corrections_shift_idx ON shift_corrections (shift_id);

CREATE TABLE location_pings (
    shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    at timestamptz NOT NULL,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    accuracy_m float8,
    PRIMARY KEY (shift_id, at)
);

-- The one filter for business, role and history window. caller_staff_id is NULL for an owner.
CREATE FUNCTION is_shift_visible(shift shifts, caller_business_id uuid, caller_staff_id uuid, history_cutoff timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT shift.business_id = caller_business_id
       AND (caller_staff_id IS NULL OR shift.user_id = caller_staff_id)
       AND (shift.ended_at IS NULL OR shift.ended_at >= history_cutoff)
$$;

-- Finds a shift's last capture, its suggested end.
CREATE INDEX media_author_idx ON media (taken_by, captured_at);
