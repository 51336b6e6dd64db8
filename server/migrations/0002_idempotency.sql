CREATE TABLE idempotent_results (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key uuid NOT NULL,
    request_hash bytea NOT NULL,
    -- NULL only inside the transaction that claimed the key.
    result jsonb,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotent_results_created_idx ON idempotent_results (created_at);
