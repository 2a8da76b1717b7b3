-- Every transaction that writes an account's data locks the account's row first.
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    last_active_at timestamptz NOT NULL,
    deletion_warned_at timestamptz,
    consent_version integer,
    consent_granted_at timestamptz,
    is_consent_mail_pending boolean NOT NULL DEFAULT false,
    page_extra integer NOT NULL DEFAULT 0 CHECK (page_extra >= 0),
    story_extra integer NOT NULL DEFAULT 0 CHECK (story_extra >= 0)
);
CREATE INDEX ON accounts (consent_granted_at) WHERE is_consent_mail_pending;

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE sign_in_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON sign_in_codes (email_hash);

CREATE UNLOGGED TABLE rate_limit_windows (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    ends_at timestamptz NOT NULL
);
