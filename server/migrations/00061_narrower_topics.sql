-- +goose Up
-- An idle scanner's report changes only last_contact_at, and must not reload every open Command Center.
-- It is announced after 150 s without contact, from which the app shows the gate as silent.
DROP TRIGGER announce_change ON scanner_devices;
CREATE TRIGGER announce_change AFTER INSERT OR DELETE ON scanner_devices FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
CREATE TRIGGER announce_update AFTER UPDATE ON scanner_devices FOR EACH ROW
    WHEN (NEW.last_contact_at - OLD.last_contact_at > interval '150 seconds'
        OR (NEW.is_scanner_open, NEW.queued_count, NEW.oldest_queued_at, NEW.scan_count, NEW.checkpoint_id) IS DISTINCT FROM
           (OLD.is_scanner_open, OLD.queued_count, OLD.oldest_queued_at, OLD.scan_count, OLD.checkpoint_id))
    EXECUTE FUNCTION announce_change('checkins');

-- Makes an open board check its viewers. The columns are those that guests.FindReplies reads.
CREATE TRIGGER announce_access AFTER UPDATE OF rsvp, removed_at, needs_approval, phone, email OR DELETE ON guests FOR EACH ROW
    WHEN (OLD.rsvp = 'accepted') EXECUTE FUNCTION announce_change('guest_access');

-- +goose Down
DROP TRIGGER announce_access ON guests;
DROP TRIGGER announce_update ON scanner_devices;
DROP TRIGGER announce_change ON scanner_devices;
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON scanner_devices FOR EACH ROW EXECUTE FUNCTION announce_change('checkins');
