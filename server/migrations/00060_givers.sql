-- +goose Up
-- givers and giver_gifts are derived from the gifts. A giver's id is a hash of their event and their guest, phone or name.
CREATE TABLE givers (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL,
    first_gift_id uuid NOT NULL,
    amount_kobo bigint NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'sent', 'skipped'))
);
CREATE INDEX givers_by_amount ON givers (event_id, amount_kobo, first_gift_id);
CREATE INDEX givers_by_status ON givers (event_id, status, amount_kobo, first_gift_id);

CREATE TABLE giver_gifts (
    gift_id uuid PRIMARY KEY,
    giver_id uuid NOT NULL
);
CREATE INDEX giver_gifts_giver_id ON giver_gifts (giver_id);

-- The gifts whose changes have yet to reach those tables. It has no key, so an insert never waits.
CREATE TABLE giver_changes (
    event_id uuid NOT NULL,
    gift_id uuid NOT NULL
);
ALTER TABLE giver_changes REPLICA IDENTITY FULL;
CREATE INDEX giver_changes_event_id ON giver_changes (event_id);

-- +goose StatementBegin
CREATE FUNCTION record_giver_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'gifts' THEN
        INSERT INTO giver_changes VALUES (NEW.event_id, NEW.id);
    ELSIF TG_TABLE_NAME = 'pledges' THEN
        INSERT INTO giver_changes SELECT event_id, id FROM gifts WHERE pledge_id = NEW.id;
    ELSE
        INSERT INTO giver_changes VALUES (coalesce(NEW.event_id, OLD.event_id), coalesce(NEW.gift_id, OLD.gift_id));
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER record_new_giver AFTER INSERT ON gifts FOR EACH ROW
    WHEN (NEW.status <> 'pending' AND NEW.display_name IS NOT NULL) EXECUTE FUNCTION record_giver_change();
CREATE TRIGGER record_giver_change AFTER UPDATE OF status, amount_kobo, display_name, guest_id, pledge_id, thanked_at, succeeded_at ON gifts
    FOR EACH ROW WHEN (coalesce(OLD.display_name, NEW.display_name) IS NOT NULL) EXECUTE FUNCTION record_giver_change();
CREATE TRIGGER record_giver_change AFTER UPDATE OF guest_id, phone, display_name ON pledges FOR EACH ROW EXECUTE FUNCTION record_giver_change();
CREATE TRIGGER record_giver_change AFTER INSERT OR DELETE ON thank_you_marks FOR EACH ROW EXECUTE FUNCTION record_giver_change();

INSERT INTO giver_changes SELECT event_id, id FROM gifts WHERE status <> 'pending' AND display_name IS NOT NULL;

-- +goose Down
DROP FUNCTION record_giver_change CASCADE;
DROP TABLE giver_changes, giver_gifts, givers;
