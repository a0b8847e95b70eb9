-- +goose Up

-- Tells the writing connection that the topic in TG_ARGV[0] has changed; see platform/database/changes.go.
-- NOTIFY is not used, because it takes one lock for the whole cluster during every commit.
-- +goose StatementBegin
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    subject_id uuid;
    change text;
BEGIN
    IF TG_TABLE_NAME IN ('events', 'sessions') THEN
        subject_id := coalesce(NEW.id, OLD.id);
    ELSIF TG_TABLE_NAME = 'disputes' THEN
        subject_id := (SELECT event_id FROM payments WHERE id = coalesce(NEW.payment_id, OLD.payment_id));
    ELSE
        subject_id := coalesce(NEW.event_id, OLD.event_id);
    END IF;
    change := TG_ARGV[0] || ' ' || subject_id;
    -- A statement that writes many rows of one event sends one message.
    IF change <> coalesce(current_setting('ariya.last_change', true), '') THEN
        PERFORM set_config('ariya.last_change', change, true);
        RAISE INFO USING ERRCODE = 'AR001', MESSAGE = TG_ARGV[0], DETAIL = subject_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON events FOR EACH ROW EXECUTE FUNCTION announce_change('event');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON staff_assignments FOR EACH ROW EXECUTE FUNCTION announce_change('staff');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON guests FOR EACH ROW EXECUTE FUNCTION announce_change('guests');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON announcements FOR EACH ROW EXECUTE FUNCTION announce_change('announcements');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON scans FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON scan_voids FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON scan_reinstatements FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON scanner_devices FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON ticket_tiers FOR EACH ROW EXECUTE FUNCTION announce_change('tickets');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON tickets FOR EACH ROW EXECUTE FUNCTION announce_change('tickets');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON spray_configs FOR EACH ROW EXECUTE FUNCTION announce_change('spray');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON funds FOR EACH ROW EXECUTE FUNCTION announce_change('registry');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON registry_items FOR EACH ROW EXECUTE FUNCTION announce_change('registry');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON vendors FOR EACH ROW EXECUTE FUNCTION announce_change('vendors');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON ledger_entries FOR EACH ROW EXECUTE FUNCTION announce_change('wallet');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON bank_accounts FOR EACH ROW EXECUTE FUNCTION announce_change('wallet');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON payouts FOR EACH ROW EXECUTE FUNCTION announce_change('wallet');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON refunds FOR EACH ROW EXECUTE FUNCTION announce_change('wallet');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON disputes FOR EACH ROW EXECUTE FUNCTION announce_change('wallet');

-- Staff see nothing of an unpaid checkout, a payment's verification schedule or a thrown note.
CREATE TRIGGER announce_change AFTER UPDATE ON payments FOR EACH ROW
    WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION announce_change('wallet');
CREATE TRIGGER announce_insert AFTER INSERT ON gifts FOR EACH ROW
    WHEN (NEW.status <> 'pending') EXECUTE FUNCTION announce_change('gifts');
CREATE TRIGGER announce_change AFTER UPDATE ON gifts FOR EACH ROW
    WHEN (OLD.thrown_count = NEW.thrown_count) EXECUTE FUNCTION announce_change('gifts');

-- Ends the session's streams.
CREATE TRIGGER announce_change AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION announce_change('session');
