CREATE TABLE photos (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key uuid NOT NULL,
    file_id uuid NOT NULL,
    content_type text NOT NULL,
    byte_count bigint NOT NULL,
    PRIMARY KEY (account_id, key)
);

-- Tombstones that reject an upload which arrives after the deletion of its key.
CREATE TABLE deleted_photo_keys (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key uuid NOT NULL,
    PRIMARY KEY (account_id, key)
);

-- Every file in PHOTO_DIRECTORY is listed either in photos or here. An upload adds its file here
-- before writing it and removes the row when it commits, so a crash leaves no untracked file.
CREATE TABLE file_deletions (
    file_id uuid PRIMARY KEY,
    account_id uuid NOT NULL,
    due_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON file_deletions (account_id);

CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_deletions (file_id, account_id) VALUES (OLD.file_id, OLD.account_id);
    RETURN NULL;
END $$;

CREATE TRIGGER queue_file_deletion AFTER DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION queue_file_deletion();
