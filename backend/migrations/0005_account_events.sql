-- Triggers publish account events, so they reach every instance whichever process made the change.

CREATE FUNCTION notify_account(account_id uuid, event jsonb) RETURNS void LANGUAGE sql STRICT AS $$
    SELECT pg_notify('lamella_events', (event || jsonb_build_object('account_id', account_id))::text)
$$;

CREATE FUNCTION publish_records_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_account(
        NEW.id, jsonb_build_object('type', 'records_changed', 'version', NEW.record_version)
    );
    RETURN NULL;
END $$;

CREATE TRIGGER publish_records_change AFTER UPDATE OF record_version ON accounts
FOR EACH ROW EXECUTE FUNCTION publish_records_change();

-- PostgreSQL delivers identical notifications of one transaction once.
CREATE FUNCTION publish_entitlement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD IS DISTINCT FROM NEW THEN
        PERFORM notify_account(OLD.account_id, '{"type": "entitlement_changed"}');
        PERFORM notify_account(NEW.account_id, '{"type": "entitlement_changed"}');
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER publish_entitlement_change AFTER INSERT OR UPDATE OR DELETE ON entitlements
FOR EACH ROW EXECUTE FUNCTION publish_entitlement_change();

CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_account(OLD.account_id, '{"type": "session_ended"}');
    RETURN NULL;
END $$;

CREATE TRIGGER publish_session_end AFTER DELETE OR UPDATE OF account_id ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_end();
