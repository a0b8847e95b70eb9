-- +goose Up
-- channel is NULL for an announcement that was sent before it was stored.
ALTER TABLE announcements
    ADD COLUMN channel       text CHECK (channel IN ('sms', 'whatsapp', 'email')),
    ADD COLUMN reminder_kind text,
    ADD COLUMN status        text NOT NULL DEFAULT 'sent' CHECK (status IN ('scheduled', 'sent', 'stopped')),
    ADD COLUMN send_at       timestamptz;
UPDATE announcements SET send_at = created_at;
ALTER TABLE announcements ALTER COLUMN send_at SET NOT NULL, ALTER COLUMN status DROP DEFAULT;
DROP INDEX announcements_by_time;
CREATE INDEX announcements_by_time ON announcements (event_id, send_at, id);
CREATE INDEX announcements_due ON announcements (send_at) WHERE status = 'scheduled';

-- The audience when the announcement went out. Their invitations show it.
CREATE TABLE announcement_guests (
    guest_id        uuid NOT NULL REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE,
    announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
    PRIMARY KEY (guest_id, announcement_id)
);
CREATE INDEX announcement_guests_by_announcement ON announcement_guests (announcement_id);

CREATE TABLE reminders (
    event_id    uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    kind        text    NOT NULL CHECK (kind IN ('reply_by', 'day_before')),
    is_on       boolean NOT NULL,
    subject_day timestamptz,
    due_at      timestamptz,
    sent_at     timestamptz,
    PRIMARY KEY (event_id, kind)
);
CREATE INDEX reminders_due ON reminders (due_at) WHERE is_on;

-- The queue of an announcement has that announcement's id and audience. A queue of invitations has no audience.
CREATE TABLE whatsapp_queues (
    id            uuid PRIMARY KEY,
    event_id      uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    audience      text,
    group_name    text,
    table_label   text,
    has_selection boolean     NOT NULL,
    message       text,
    created_at    timestamptz NOT NULL
);
CREATE INDEX whatsapp_queues_by_event ON whatsapp_queues (event_id, created_at);

CREATE TABLE whatsapp_queue_entries (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    queue_id        uuid    NOT NULL REFERENCES whatsapp_queues ON DELETE CASCADE,
    event_id        uuid    NOT NULL,
    guest_id        uuid    NOT NULL REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE,
    sort_index      integer NOT NULL,
    initial_rsvp    text    NOT NULL,
    was_invited     boolean NOT NULL,
    status          text    NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'skipped')),
    handled_by      uuid REFERENCES users,
    handled_at      timestamptz,
    previous_invite jsonb,
    UNIQUE (guest_id, queue_id)
);
CREATE INDEX whatsapp_queue_entries_in_order ON whatsapp_queue_entries (queue_id, sort_index, id);

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON reminders FOR EACH ROW EXECUTE FUNCTION announce_change('announcements');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON whatsapp_queues FOR EACH ROW EXECUTE FUNCTION announce_change('announcements');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON whatsapp_queue_entries FOR EACH ROW EXECUTE FUNCTION announce_change('announcements');

-- +goose Down
DROP TABLE whatsapp_queue_entries, whatsapp_queues, reminders, announcement_guests;
DELETE FROM announcements WHERE status <> 'sent';
ALTER TABLE announcements DROP COLUMN channel, DROP COLUMN reminder_kind, DROP COLUMN status, DROP COLUMN send_at;
CREATE INDEX announcements_by_time ON announcements (event_id, created_at, id);
