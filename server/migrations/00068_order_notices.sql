-- +goose Up
-- A row is a message that a buyer is owed. Sending it deletes the row.
CREATE TABLE order_notices (
    order_id         uuid        NOT NULL REFERENCES shop_orders ON DELETE CASCADE,
    kind             text        NOT NULL CHECK (kind IN ('placed', 'balance', 'collection', 'event_cancelled')),
    due_at           timestamptz NOT NULL,
    known_collection text        NOT NULL DEFAULT '',
    PRIMARY KEY (order_id, kind)
);
CREATE INDEX order_notices_due_at ON order_notices (due_at);

-- +goose Down
DROP TABLE order_notices;
