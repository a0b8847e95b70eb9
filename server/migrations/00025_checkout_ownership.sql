-- +goose Up
-- The buyer's earlier checkouts, any of which may still take these units.
ALTER TABLE stock_reservations ADD COLUMN replaced_payment_ids uuid[] NOT NULL DEFAULT '{}';

ALTER TABLE ticket_orders ADD COLUMN own_guest_ids jsonb NOT NULL DEFAULT '[]';
UPDATE ticket_orders SET own_guest_ids = jsonb_build_array(buyer_guest_id) WHERE buyer_guest_id IS NOT NULL;

-- +goose Down
ALTER TABLE ticket_orders DROP COLUMN own_guest_ids;
ALTER TABLE stock_reservations DROP COLUMN replaced_payment_ids;
