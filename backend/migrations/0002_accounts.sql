CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- A session outlives its account with a null account_id, so that every phone learns of the deletion.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash bytea NOT NULL UNIQUE,
    account_id uuid REFERENCES accounts ON DELETE SET NULL,
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);

-- Keyed by HMAC, so an address is stored only after its owner signs in.
CREATE TABLE sign_in_codes (
    email_hmac bytea PRIMARY KEY,
    code_hmac bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TYPE sign_in_event_kind AS ENUM ('code_sent', 'attempt_failed');

-- The sliding-window log behind the sign-in limits.
CREATE TABLE sign_in_events (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email_hmac bytea NOT NULL,
    kind sign_in_event_kind NOT NULL,
    occurred_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_events (email_hmac, kind, occurred_at);

CREATE TYPE entitlement_source AS ENUM ('purchase', 'grant');

-- source_id is the store's purchase id, or the account id for an operator's grant.
CREATE TABLE entitlements (
    source entitlement_source NOT NULL,
    source_id text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (source, source_id)
);
CREATE INDEX ON entitlements (account_id);
