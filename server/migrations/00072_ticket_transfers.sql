-- +goose Up
-- Set on the removed entry of a holder who transferred their ticket.
ALTER TABLE guests ADD COLUMN transferred_to_id uuid REFERENCES guests ON UPDATE CASCADE ON DELETE SET NULL;
CREATE INDEX guests_transferred_to_id ON guests (transferred_to_id) WHERE transferred_to_id IS NOT NULL;

ALTER TABLE tickets ADD COLUMN transfer_count integer NOT NULL DEFAULT 0, ADD COLUMN transferred_at timestamptz;
ALTER TABLE ticket_orders ADD COLUMN attendee_contacts jsonb;
ALTER TABLE orders ADD COLUMN company_name text NOT NULL DEFAULT '';

-- Every search reads the whole pending list, so it is limited to 64 kB.
CREATE INDEX orders_ticket_search ON orders USING gin (
    list_event_trigrams(event_id, search_name || ' ' || coalesce(buyer_phone, '')) COLLATE "C"
) WITH (gin_pending_list_limit = 64) WHERE kind = 'ticket' AND placed_at IS NOT NULL;

-- +goose Down
DROP INDEX orders_ticket_search;
ALTER TABLE orders DROP COLUMN company_name;
ALTER TABLE ticket_orders DROP COLUMN attendee_contacts;
ALTER TABLE tickets DROP COLUMN transfer_count, DROP COLUMN transferred_at;
ALTER TABLE guests DROP COLUMN transferred_to_id;
