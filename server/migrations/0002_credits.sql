-- The order of the labels is the rank of the plans.
CREATE TYPE plan AS ENUM ('none', 'basic', 'premium');
CREATE TYPE credit_kind AS ENUM ('page', 'story');
CREATE TYPE store AS ENUM ('app_store', 'google_play');

CREATE TABLE purchases (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    store store NOT NULL,
    transaction_id text NOT NULL,
    product_id text NOT NULL,
    quantity integer NOT NULL,
    verified_at timestamptz NOT NULL,
    revoked_at timestamptz,
    UNIQUE (store, transaction_id)
);
CREATE INDEX ON purchases (account_id);

-- Each period has its own monthly balances, so the reset at a period's start needs no write.
CREATE TABLE plan_periods (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    purchase_id uuid UNIQUE REFERENCES purchases ON DELETE CASCADE,
    plan plan NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    page_monthly integer NOT NULL CHECK (page_monthly >= 0),
    story_monthly integer NOT NULL CHECK (story_monthly >= 0)
);
CREATE INDEX ON plan_periods (account_id, ends_at);

CREATE TABLE charges (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    credit_kind credit_kind NOT NULL,
    is_monthly boolean NOT NULL,
    charged_at timestamptz NOT NULL,
    refunded_at timestamptz
);
CREATE INDEX ON charges (account_id);
