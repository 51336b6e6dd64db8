CREATE TYPE tier AS ENUM ('basic', 'professional', 'business');
CREATE TYPE user_role AS ENUM ('owner', 'staff');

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
