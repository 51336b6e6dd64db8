CREATE TYPE tier AS ENUM ('basic', 'professional', 'business');
CREATE TYPE user_role AS ENUM ('owner', 'staff');
CREATE TYPE code_purpose AS ENUM ('password_reset', 'email_confirmation');

CREATE TABLE businesses (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    email text,
    phone text,
    address text,
    time_zone text NOT NULL,
    -- ISO 8601 weekday: 1 is Monday, 7 is Sunday.
    week_start smallint NOT NULL DEFAULT 1 CHECK (week_start BETWEEN 1 AND 7),
    country text NOT NULL,
    logo_key text,
    plan tier NOT NULL DEFAULT 'basic',
    plan_expires_at timestamptz,
    -- The last upgrade request. Setting the plan clears it.
    requested_tier tier,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    role user_role NOT NULL,
    name text NOT NULL,
    -- Lower case. NULL, like password_hash, once the account is deleted.
    email text CONSTRAINT users_email_key UNIQUE,
    password_hash text,
    phone text,
    active boolean NOT NULL DEFAULT true,
    email_confirmed_at timestamptz,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX users_business_idx ON users (business_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    -- Stays valid until the newer token is used, so a lost response signs nobody out.
    previous_refresh_token_hash bytea UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

-- Lets a frequent request authorize itself within its one statement.
CREATE VIEW active_sessions AS
SELECT sessions.id, sessions.user_id, businesses.country
FROM sessions
JOIN users ON users.id = sessions.user_id AND users.active
JOIN businesses ON businesses.id = users.business_id AND businesses.deleted_at IS NULL;

-- One code per user and purpose; a new request replaces it.
CREATE TABLE email_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Fixed windows of the per-account rate limits. The key is a hash, so it holds no address.
CREATE TABLE attempt_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    code text NOT NULL,
    email text NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at timestamptz,
    UNIQUE (email, code)
);
CREATE UNIQUE INDEX invites_unused_key ON invites (business_id, email) WHERE used_at IS NULL;

-- Holds unsent mail only, because a body can contain a code.
CREATE TABLE outgoing_mail (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    recipient text NOT NULL,
    reply_to text,
    subject text NOT NULL,
    body text NOT NULL,
    attachment_key text,
    attachment_name text,
    attachment_type text,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    CHECK (num_nulls(attachment_key, attachment_name, attachment_type) IN (0, 3))
);
CREATE INDEX outgoing_mail_due_idx ON outgoing_mail (next_attempt_at);
