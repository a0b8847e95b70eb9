-- +goose Up
-- An offer belongs to the user who has verified its phone or email. Both are NULL after an erasure.
CREATE TABLE handover_offers (
    id             uuid PRIMARY KEY,
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    event_id       uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    sender_id      uuid        NOT NULL REFERENCES users,
    phone          text,
    email          text CHECK (phone IS NULL OR email IS NULL),
    recipient_name text        NOT NULL,
    status         text        NOT NULL CHECK (status IN ('open', 'accepted', 'declined', 'cancelled', 'expired')),
    expires_at     timestamptz NOT NULL
);
CREATE UNIQUE INDEX handover_offers_open ON handover_offers (event_id) WHERE status = 'open';
CREATE INDEX handover_offers_by_event ON handover_offers (event_id, sequence);
CREATE INDEX handover_offers_phone ON handover_offers (phone);
CREATE INDEX handover_offers_email ON handover_offers (email);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON handover_offers FOR EACH ROW EXECUTE FUNCTION announce_change('staff');

ALTER TABLE events ADD COLUMN previous_host_ids jsonb;

-- A previous host's erasure finds their bank details by these two columns.
ALTER TABLE payouts ADD COLUMN host_id uuid REFERENCES users;
UPDATE payouts SET host_id = events.host_id FROM events WHERE events.id = payouts.event_id;
ALTER TABLE payouts ALTER COLUMN host_id SET NOT NULL;
CREATE INDEX payouts_host_id ON payouts (host_id);
CREATE INDEX audit_entries_user_id ON audit_entries (user_id);

-- +goose Down
DROP INDEX audit_entries_user_id;
ALTER TABLE payouts DROP COLUMN host_id;
ALTER TABLE events DROP COLUMN previous_host_ids;
DROP TABLE handover_offers;
