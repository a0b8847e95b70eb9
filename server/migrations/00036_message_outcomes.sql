-- +goose Up
-- A message now outlasts its delivery. The existing rows are all queued.
DELETE FROM messages WHERE event_id IS NOT NULL AND event_id NOT IN (SELECT id FROM events);
ALTER TABLE messages
    DROP CONSTRAINT messages_channel_check,
    ADD CONSTRAINT messages_channel_check CHECK (channel IN ('sms', 'email', 'push', '')),
    ADD CONSTRAINT messages_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE,
    ALTER COLUMN due_at DROP NOT NULL,
    ADD COLUMN status          text        NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed', 'unreachable', 'stale')),
    ADD COLUMN cause           text        NOT NULL DEFAULT '',
    ADD COLUMN delivery_id     uuid        NOT NULL DEFAULT gen_random_uuid(),
    ADD COLUMN batch_id        uuid,
    ADD COLUMN guest_id        uuid REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE,
    ADD COLUMN route           text        NOT NULL DEFAULT 'sms_or_email',
    ADD COLUMN sms_body        text        NOT NULL DEFAULT '',
    ADD COLUMN is_bulk         boolean     NOT NULL DEFAULT false,
    ADD COLUMN is_erasure_due  boolean     NOT NULL DEFAULT false,
    ADD COLUMN first_failed_at timestamptz,
    ADD COLUMN stale_at        timestamptz,
    ADD COLUMN created_at      timestamptz NOT NULL DEFAULT now();
UPDATE messages SET is_bulk = true WHERE kind IN ('invitation', 'announcement');
UPDATE messages SET guest_id = guests.id, event_id = guests.event_id, reference_id = NULL FROM guests WHERE guests.id = reference_id;

DROP INDEX messages_due_at;
CREATE INDEX messages_due_at ON messages (channel, is_bulk, due_at) WHERE due_at IS NOT NULL;
CREATE INDEX messages_delivery_id ON messages (delivery_id) WHERE status = 'queued';
CREATE INDEX messages_by_batch ON messages (event_id, batch_id, coalesce(guest_id, id), created_at DESC);
CREATE INDEX messages_guest_id ON messages (guest_id) WHERE guest_id IS NOT NULL;
CREATE INDEX messages_recipient ON messages (recipient);
CREATE INDEX messages_reference_id ON messages (reference_id) WHERE reference_id IS NOT NULL;
CREATE INDEX messages_erasure_due ON messages (id) WHERE is_erasure_due;

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OF status ON messages FOR EACH ROW
    WHEN (NEW.batch_id IS NOT NULL) EXECUTE FUNCTION announce_change('announcements');

-- id is a hash of the host's id and the email address.
CREATE TABLE unsubscriptions (
    id         uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- An invitation that had nowhere to go did not fail.
UPDATE guests SET invite_status = 'not_sent', invite_channel = NULL
WHERE invite_status = 'failed' AND (invite_error LIKE 'This guest has no %' OR invite_error LIKE '%SMS to this country%');

-- A reissue changes a guest's id, and leaves a tombstone with the previous one.
ALTER TABLE guests ADD COLUMN replaced_by_id uuid REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE;
CREATE INDEX guests_replaced_by_id ON guests (replaced_by_id) WHERE replaced_by_id IS NOT NULL;
CREATE INDEX ticket_orders_buyer_guest_id ON ticket_orders (buyer_guest_id) WHERE buyer_guest_id IS NOT NULL;
ALTER TABLE scans DROP CONSTRAINT scans_guest_id_fkey,
    ADD CONSTRAINT scans_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES guests ON UPDATE CASCADE;
ALTER TABLE tickets DROP CONSTRAINT tickets_guest_id_fkey,
    ADD CONSTRAINT tickets_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES guests ON UPDATE CASCADE;
ALTER TABLE ticket_orders DROP CONSTRAINT ticket_orders_buyer_guest_id_fkey,
    ADD CONSTRAINT ticket_orders_buyer_guest_id_fkey FOREIGN KEY (buyer_guest_id) REFERENCES guests ON UPDATE CASCADE;

-- +goose Down
DROP INDEX ticket_orders_buyer_guest_id;
ALTER TABLE guests DROP COLUMN replaced_by_id;
DROP TABLE unsubscriptions;
DROP TRIGGER announce_change ON messages;
DROP INDEX messages_due_at, messages_recipient, messages_reference_id;
DELETE FROM messages WHERE due_at IS NULL;
UPDATE messages SET reference_id = guest_id, body = CASE WHEN channel = 'sms' AND sms_body <> '' THEN sms_body ELSE body END;
ALTER TABLE messages DROP CONSTRAINT messages_event_id_fkey, ALTER COLUMN due_at SET NOT NULL,
    DROP COLUMN status, DROP COLUMN cause, DROP COLUMN delivery_id, DROP COLUMN batch_id, DROP COLUMN guest_id, DROP COLUMN route,
    DROP COLUMN sms_body, DROP COLUMN is_bulk, DROP COLUMN is_erasure_due, DROP COLUMN first_failed_at, DROP COLUMN stale_at,
    DROP COLUMN created_at;
CREATE INDEX messages_due_at ON messages (channel, due_at);
