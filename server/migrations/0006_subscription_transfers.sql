-- The store keeps naming a deleted account in its subscription's receipts. This maps that id to the
-- account that restored the subscription.
CREATE TABLE inherited_account_tokens (
    account_token uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON inherited_account_tokens (account_id);

-- What a deleted account had left of a paid period, so that restoring it does not refill it.
CREATE TABLE detached_periods (
    store store NOT NULL,
    transaction_id text NOT NULL,
    ends_at timestamptz NOT NULL,
    page_monthly integer NOT NULL,
    story_monthly integer NOT NULL,
    PRIMARY KEY (store, transaction_id)
);
