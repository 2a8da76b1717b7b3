CREATE TABLE photos (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    was_used boolean NOT NULL DEFAULT false,
    -- Ignored while the photo is an avatar or a character's photo.
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON photos (account_id);
CREATE INDEX ON photos (expires_at);

CREATE TABLE children (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name text NOT NULL,
    birth_year integer NOT NULL,
    pronouns text,
    appearance jsonb NOT NULL,
    avatar_photo_id uuid REFERENCES photos ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON children (account_id);
CREATE INDEX ON children (avatar_photo_id);

CREATE TABLE characters (
    id uuid PRIMARY KEY,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    name text NOT NULL,
    kind text NOT NULL,
    description text NOT NULL,
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    uses_photo_cutout boolean NOT NULL
);
CREATE INDEX ON characters (child_id);
CREATE INDEX ON characters (photo_id);
