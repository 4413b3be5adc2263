-- With account_id in the index, the planner never combines it with a scan of the whole account.
DROP INDEX records_photo_key_idx;
CREATE INDEX ON records (account_id, photo_key) WHERE photo_key IS NOT NULL;
