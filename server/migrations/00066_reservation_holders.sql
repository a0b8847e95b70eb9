-- +goose Up
-- The keyed hash of the address or verified contact against whose limit the reservation counts.
ALTER TABLE stock_reservations ADD COLUMN holder text NOT NULL DEFAULT '';
CREATE INDEX stock_reservations_holder ON stock_reservations (holder);

-- +goose Down
ALTER TABLE stock_reservations DROP COLUMN holder;
