-- +goose Up
CREATE INDEX stock_reservations_replaced ON stock_reservations USING gin (replaced_payment_ids)
    WITH (fastupdate = off) WHERE replaced_payment_ids <> '{}';

-- Account deletion finds the orders that staff added by their contact.
CREATE INDEX orders_numbered_phone ON orders (buyer_phone) WHERE number IS NOT NULL;
CREATE INDEX orders_numbered_email ON orders (buyer_email) WHERE number IS NOT NULL;

-- +goose Down
DROP INDEX stock_reservations_replaced, orders_numbered_phone, orders_numbered_email;
