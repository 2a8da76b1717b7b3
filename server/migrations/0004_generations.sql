CREATE TYPE generation_kind AS ENUM ('creation', 'storyRequest');
CREATE TYPE generation_status AS ENUM ('pending', 'generating', 'ready', 'failed');
CREATE TYPE creation_type AS ENUM ('photo_page', 'learn_page', 'story_book');

-- Numbers are drawn under the account's row lock, so within one account they are in commit order.
CREATE SEQUENCE change_numbers;

-- The job state and the charge of one creation or story request, which has the same id.
CREATE TABLE generations (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    kind generation_kind NOT NULL,
    charge_id uuid NOT NULL REFERENCES charges ON DELETE CASCADE,
    status generation_status NOT NULL DEFAULT 'pending',
    attempt integer NOT NULL DEFAULT 1,
    deadline timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    change_number bigint NOT NULL DEFAULT nextval('change_numbers')
);
CREATE INDEX ON generations (account_id, id);
CREATE INDEX ON generations (account_id, change_number);
CREATE INDEX ON generations (child_id);
CREATE INDEX ON generations (charge_id);
CREATE INDEX ON generations (deadline) WHERE status IN ('pending', 'generating');

CREATE TABLE idempotency_keys (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    generation_id uuid NOT NULL REFERENCES generations ON DELETE CASCADE,
    PRIMARY KEY (account_id, key)
);
CREATE INDEX ON idempotency_keys (generation_id);

CREATE TABLE creations (
    id uuid PRIMARY KEY REFERENCES generations ON DELETE CASCADE,
    type creation_type NOT NULL,
    title text NOT NULL,
    detail_level text NOT NULL,
    source jsonb NOT NULL,
    seed bigint NOT NULL,
    source_photo_id uuid REFERENCES photos ON DELETE SET NULL,
    pages jsonb NOT NULL DEFAULT '[]'
);
CREATE INDEX ON creations (source_photo_id);

CREATE TABLE story_requests (
    id uuid PRIMARY KEY REFERENCES generations ON DELETE CASCADE,
    hero_character_id uuid REFERENCES characters ON DELETE SET NULL,
    theme_id text,
    prompt text NOT NULL,
    word_definitions jsonb NOT NULL,
    detail_level text NOT NULL,
    books jsonb NOT NULL DEFAULT '[]',
    chosen_index integer,
    creation_id uuid REFERENCES creations ON DELETE SET NULL
);
CREATE INDEX ON story_requests (hero_character_id);
CREATE INDEX ON story_requests (creation_id);

CREATE TABLE colorings (
    creation_id uuid NOT NULL REFERENCES creations ON DELETE CASCADE,
    page_ref text NOT NULL,
    file_name text NOT NULL,
    state_hash bytea NOT NULL,
    updated_at timestamptz NOT NULL,
    -- The version that lost the latest conflict.
    replaced_file_name text,
    replaced_updated_at timestamptz,
    PRIMARY KEY (creation_id, page_ref)
);

CREATE TABLE deleted_creations (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    change_number bigint NOT NULL DEFAULT nextval('change_numbers')
);
CREATE INDEX ON deleted_creations (account_id, change_number);

-- Keeps the change feed and the event stream current on every write, cascaded deletions included.
CREATE FUNCTION record_generation_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    generation generations := CASE TG_OP WHEN 'DELETE' THEN OLD ELSE NEW END;
BEGIN
    generation.change_number := nextval('change_numbers');
    IF TG_OP = 'DELETE' AND OLD.kind = 'creation' THEN
        INSERT INTO deleted_creations (id, account_id)
        SELECT OLD.id, id FROM accounts WHERE id = OLD.account_id;
    END IF;
    PERFORM pg_notify('generation_changes', json_build_object(
        'accountId', generation.account_id,
        'event', json_build_object('kind', generation.kind, 'id', generation.id, 'status', NEW.status)
    )::text);
    RETURN generation;
END $$;

CREATE TRIGGER record_change BEFORE INSERT OR UPDATE OR DELETE ON generations
FOR EACH ROW EXECUTE FUNCTION record_generation_change();
