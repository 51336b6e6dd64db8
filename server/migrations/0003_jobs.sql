CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE job_status AS ENUM ('draft', 'assigned', 'in_progress', 'completed', 'cancelled');
CREATE TYPE job_event_kind AS ENUM (
    'created', 'edited', 'assigned', 'started', 'completed', 'cancelled', 'blocker_reported',
    'media_deleted', 'integrity_failed', 'report_generated', 'report_emailed', 'link_revoked'
);

-- Lower case without accents. Applied to stored text and to the search terms.
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT lower(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f]', '', 'g'))
$$;

-- A LIKE pattern for text that contains the term. Wildcards in the term match only themselves.
CREATE FUNCTION build_search_pattern(term text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT '%' || regexp_replace(normalize_search_text(term), '[\\%_]', '\\\&', 'g') || '%'
$$;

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
    sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(
        name || ' ' || coalesce(address, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')
    )) STORED,
    CHECK ((lat IS NULL) = (lon IS NULL))
);
CREATE INDEX customers_name_idx ON customers (business_id, sort_name, id);
CREATE INDEX customers_archived_idx ON customers (business_id, sort_name, id) WHERE archived_at IS NOT NULL;
CREATE INDEX customers_search_idx ON customers USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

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
    updated_at timestamptz NOT NULL,
    -- Title, site address and customer name, kept current by the two triggers below.
    search_text text NOT NULL
);
CREATE INDEX jobs_open_idx ON jobs (business_id, scheduled_at, id) WHERE closed_at IS NULL;
CREATE INDEX jobs_closed_idx ON jobs (business_id, closed_at, id);
CREATE INDEX jobs_cancelled_idx ON jobs (business_id, closed_at, id) WHERE status = 'cancelled';
CREATE INDEX jobs_assignee_idx ON jobs (assignee_id, closed_at, id) INCLUDE (business_id, status);
CREATE INDEX jobs_customer_idx ON jobs (customer_id, closed_at, id) INCLUDE (business_id, status);
CREATE INDEX jobs_search_idx ON jobs USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

CREATE FUNCTION build_job_search_text(job jobs) RETURNS text LANGUAGE sql STABLE AS $$
    SELECT normalize_search_text(concat_ws(
        ' ', job.title, job.site_address, (SELECT name FROM customers WHERE id = job.customer_id)
    ))
$$;

CREATE FUNCTION set_job_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := build_job_search_text(NEW);
    RETURN NEW;
END
$$;
CREATE TRIGGER jobs_search_text BEFORE INSERT OR UPDATE OF title, site_address, customer_id ON jobs
    FOR EACH ROW EXECUTE FUNCTION set_job_search_text();

CREATE FUNCTION refresh_job_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE jobs SET search_text = build_job_search_text(jobs) WHERE customer_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER customers_renamed AFTER UPDATE OF name ON customers
    FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION refresh_job_search_texts();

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
