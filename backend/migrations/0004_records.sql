-- The last version given to one of the account's records. A writer holds this row's lock until it
-- commits, so versions become visible in order and a cursor never skips one.
ALTER TABLE accounts ADD COLUMN record_version bigint NOT NULL DEFAULT 0;

CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    collection text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    version bigint NOT NULL,
    -- The version of the latest tombstone, kept when the record is recreated; 0 if never deleted.
    deletion_version bigint NOT NULL,
    -- A JSON object as the app sent it, or null for a tombstone. jsonb would reject the escapes for
    -- U+0000 and unpaired surrogates, which pasted text can contain.
    data text,
    parent_collection text COLLATE "C",
    parent_id text COLLATE "C",
    photo_key uuid,
    PRIMARY KEY (account_id, collection, id),
    CONSTRAINT tombstone_has_no_content
        CHECK (data IS NOT NULL OR num_nonnulls(parent_collection, parent_id, photo_key) = 0)
);
CREATE UNIQUE INDEX ON records (account_id, version);
CREATE INDEX ON records (account_id, parent_collection, parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON records (photo_key) WHERE photo_key IS NOT NULL;
