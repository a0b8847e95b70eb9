-- +goose Up
-- A pledge's balance is derived from its gifts, so confirming a gift updates no row here.
CREATE TABLE pledges (
    id             uuid PRIMARY KEY,
    event_id       uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    fund_id        uuid REFERENCES funds,
    guest_id       uuid REFERENCES guests ON UPDATE CASCADE ON DELETE SET NULL,
    display_name   text        NOT NULL,
    search_name    text GENERATED ALWAYS AS (fold_for_search(display_name)) STORED,
    amount_kobo    bigint      NOT NULL CHECK (amount_kobo > 0),
    write_off_kobo bigint      NOT NULL CHECK (write_off_kobo >= 0),
    phone          text,
    due_at         timestamptz,
    token          text        NOT NULL UNIQUE,
    is_reminder_on boolean     NOT NULL,
    remind_at      timestamptz,
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    created_at     timestamptz NOT NULL
);
CREATE INDEX pledges_by_event ON pledges (event_id, sequence, id);
CREATE INDEX pledges_fund_id ON pledges (fund_id) WHERE fund_id IS NOT NULL;
CREATE INDEX pledges_guest_id ON pledges (guest_id) WHERE guest_id IS NOT NULL;
CREATE INDEX pledges_remind_at ON pledges (remind_at) WHERE remind_at IS NOT NULL;
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON pledges FOR EACH ROW EXECUTE FUNCTION announce_change('gifts');

ALTER TABLE gifts ADD CONSTRAINT gifts_pledge_id_fkey FOREIGN KEY (pledge_id) REFERENCES pledges ON DELETE SET NULL;
ALTER TABLE gifts ADD COLUMN is_hidden_by_giver boolean NOT NULL DEFAULT false
    CONSTRAINT gifts_hidden_by_giver_check CHECK (is_hidden OR NOT is_hidden_by_giver);
ALTER TABLE funds ADD COLUMN shows_direct_and_pledged boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE funds DROP COLUMN shows_direct_and_pledged;
ALTER TABLE gifts DROP COLUMN is_hidden_by_giver;
DELETE FROM pledges;
DROP TABLE pledges CASCADE;
