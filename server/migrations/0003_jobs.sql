CREATE TYPE job_status AS ENUM ('draft', 'assigned', 'in_progress', 'completed', 'cancelled');
CREATE TYPE job_event_kind AS ENUM (
    'created', 'edited', 'assigned', 'started', 'completed', 'cancelled', 'blocker_reported',
    'media_deleted', 'integrity_failed', 'report_generated', 'report_emailed', 'link_revoked'
);

CREATE TABLE customers (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    name text NOT NULL,
    email text,
    phone text,
    address text,
    lat float8,
    lon float8,
    notes text,
    created_at timestamptz NOT NULL,
    archived_at timestamptz,
    CHECK ((lat IS NULL) = (lon IS NULL))
);

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    customer_id uuid NOT NULL REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
    assignee_id uuid REFERENCES users DEFERRABLE INITIALLY DEFERRED,
    title text NOT NULL,
    site_address text NOT NULL,
    site_lat float8 NOT NULL,
    site_lon float8 NOT NULL,
    scheduled_at timestamptz NOT NULL,
    status job_status NOT NULL,
    started_at timestamptz,
    completed_at timestamptz,
    cancelled_at timestamptz,
    closed_at timestamptz GENERATED ALWAYS AS (coalesce(completed_at, cancelled_at)) STORED,
    notes text,
    completion_note text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);

-- Everyone who has ever been assigned to a job. A former assignee can still upload media.
CREATE TABLE job_assignees (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (job_id, user_id)
);

CREATE TABLE job_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    -- NULL for an event that a task records.
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    kind job_event_kind NOT NULL,
    details jsonb NOT NULL,
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL
);
CREATE INDEX job_events_job_idx ON job_events (job_id);

-- The one filter for business, assignment and history window. The planner inlines it.
-- caller_staff_id is NULL for an owner.
CREATE FUNCTION is_job_visible(job jobs, caller_business_id uuid, caller_staff_id uuid, history_cutoff timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT job.business_id = caller_business_id
       AND (caller_staff_id IS NULL OR job.assignee_id = caller_staff_id)
       AND (job.closed_at IS NULL OR job.closed_at >= history_cutoff)
$$;
