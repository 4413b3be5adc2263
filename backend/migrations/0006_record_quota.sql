-- The approximate size of the account's records, for its quota.
ALTER TABLE accounts ADD COLUMN record_byte_count bigint NOT NULL DEFAULT 0;

-- Each row also counts 300 bytes for its keys and index entries.
CREATE FUNCTION update_record_byte_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    sign constant integer := TG_ARGV[0];
BEGIN
    UPDATE accounts SET record_byte_count = record_byte_count + sign * totals.byte_count
    FROM (
        SELECT account_id, sum(300 + coalesce(octet_length(data), 0)) AS byte_count
        FROM affected_records GROUP BY account_id
    ) AS totals
    WHERE accounts.id = totals.account_id;
    RETURN NULL;
END $$;

-- Rows are deleted only with their account, so DELETE needs no trigger.
CREATE TRIGGER add_inserted_bytes AFTER INSERT ON records
REFERENCING NEW TABLE AS affected_records EXECUTE FUNCTION update_record_byte_count('1');

CREATE TRIGGER add_updated_bytes AFTER UPDATE ON records
REFERENCING NEW TABLE AS affected_records EXECUTE FUNCTION update_record_byte_count('1');

CREATE TRIGGER subtract_replaced_bytes AFTER UPDATE ON records
REFERENCING OLD TABLE AS affected_records EXECUTE FUNCTION update_record_byte_count('-1');
