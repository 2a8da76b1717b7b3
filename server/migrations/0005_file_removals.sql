-- Paths in the media directory that await removal. A path is queued in the transaction that
-- deletes its row, so that a crash cannot leave a file behind. The layout is that of src/media.rs.
CREATE TABLE file_removals (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    path text NOT NULL
);

CREATE FUNCTION queue_account_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_removals (path) VALUES (OLD.id::text);
    RETURN NULL;
END $$;

CREATE FUNCTION queue_photo_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_removals (path) VALUES (format('%s/photos/%s.jpg', OLD.account_id, OLD.id));
    RETURN NULL;
END $$;

CREATE FUNCTION queue_generation_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_removals (path) VALUES (format('%s/generations/%s', OLD.account_id, OLD.id));
    RETURN NULL;
END $$;

CREATE TRIGGER queue_removal AFTER DELETE ON accounts
FOR EACH ROW EXECUTE FUNCTION queue_account_removal();
CREATE TRIGGER queue_removal AFTER DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION queue_photo_removal();
CREATE TRIGGER queue_removal AFTER DELETE ON generations
FOR EACH ROW EXECUTE FUNCTION queue_generation_removal();
