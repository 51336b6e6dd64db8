CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    ended_at timestamptz CHECK (ended_at >= started_at)
);
CREATE UNIQUE INDEX shifts_open_key ON shifts (user_id) WHERE ended_at IS NULL;

CREATE TABLE location_pings (
    shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    at timestamptz NOT NULL,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    accuracy_m float8,
    PRIMARY KEY (shift_id, at)
);
