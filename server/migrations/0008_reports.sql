CREATE TYPE report_language AS ENUM ('en', 'es');

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    version integer NOT NULL,
    language report_language NOT NULL,
    -- The job as printed. JSON kept as text, because the signature covers these bytes.
    summary text NOT NULL,
    sha256 text NOT NULL,
    signature bytea NOT NULL,
    size_bytes integer NOT NULL,
    failed_count integer NOT NULL,
    -- A hash of the items as printed, which shows when the job has changed since.
    media_fingerprint text NOT NULL,
    link_token text NOT NULL UNIQUE,
    created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    -- Only the columns below ever change.
    revoked_at timestamptz,
    emailed_at timestamptz,
    is_pdf_intact boolean NOT NULL DEFAULT true,
    pdf_checked_at timestamptz NOT NULL,
    UNIQUE (job_id, version)
);
