-- +goose Up
-- NULL is the one sub-event that every event starts with: it has the event's id, time and venue.
ALTER TABLE events ADD COLUMN sub_events jsonb, ADD COLUMN removed_sub_events jsonb;

-- Both objects are keyed by sub-event id, and are NULL for a guest who follows their group and their overall reply.
ALTER TABLE guests
    ADD COLUMN sub_event_invitations jsonb,
    ADD COLUMN sub_event_replies     jsonb,
    ADD COLUMN ticket_tier_id        uuid;
UPDATE guests SET ticket_tier_id = tickets.tier_id FROM tickets WHERE tickets.id = guests.ticket_id AND NOT guests.is_refunded;

-- NULL when the message is for every sub-event.
ALTER TABLE announcements ADD COLUMN sub_event_id uuid;
ALTER TABLE whatsapp_queues ADD COLUMN sub_event_id uuid;

-- +goose Down
ALTER TABLE whatsapp_queues DROP COLUMN sub_event_id;
ALTER TABLE announcements DROP COLUMN sub_event_id;
ALTER TABLE guests DROP COLUMN sub_event_invitations, DROP COLUMN sub_event_replies, DROP COLUMN ticket_tier_id;
ALTER TABLE events DROP COLUMN sub_events, DROP COLUMN removed_sub_events;
