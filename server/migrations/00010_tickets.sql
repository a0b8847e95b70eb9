-- +goose Up
-- A row exists while its units are counted in the `reserved` column of a ticket tier or a registry item.
CREATE TABLE stock_reservations (
    payment_id    uuid PRIMARY KEY,
    product_table text        NOT NULL CHECK (product_table IN ('ticket_tiers', 'registry_items')),
    product_id    uuid        NOT NULL,
    quantity      integer     NOT NULL CHECK (quantity > 0),
    expires_at    timestamptz NOT NULL
);
CREATE INDEX stock_reservations_expires_at ON stock_reservations (expires_at);

CREATE TABLE ticket_tiers (
    id          uuid PRIMARY KEY,
    event_id    uuid        NOT NULL REFERENCES events,
    name        text        NOT NULL,
    description text        NOT NULL,
    price_kobo  bigint      NOT NULL CHECK (price_kobo >= 0),
    quantity    integer     NOT NULL CHECK (quantity >= sold + reserved),
    sold        integer     NOT NULL CHECK (sold >= 0),
    reserved    integer     NOT NULL CHECK (reserved >= 0),
    sales_start timestamptz,
    sales_end   timestamptz,
    archived_at timestamptz,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ticket_tiers_event_id ON ticket_tiers (event_id);

CREATE TABLE ticket_orders (
    payment_id        uuid PRIMARY KEY REFERENCES payments,
    event_id          uuid        NOT NULL REFERENCES events,
    tier_id           uuid        NOT NULL REFERENCES ticket_tiers,
    tier_name         text        NOT NULL,
    price_kobo        bigint      NOT NULL,
    quantity          integer     NOT NULL CHECK (quantity > 0),
    buyer_name        text        NOT NULL,
    buyer_phone       text,
    buyer_email       text,
    attendee_names    jsonb       NOT NULL,
    buyer_guest_id    uuid REFERENCES guests,
    -- The user or guest whose allowance a free order uses.
    claimant_id       uuid,
    is_delivery_due   boolean     NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX ticket_orders_delivery_due ON ticket_orders (payment_id) WHERE is_delivery_due;
CREATE INDEX ticket_orders_buyer_phone ON ticket_orders (tier_id, buyer_phone);
CREATE INDEX ticket_orders_buyer_email ON ticket_orders (tier_id, buyer_email);
CREATE INDEX ticket_orders_claimant_id ON ticket_orders (tier_id, claimant_id) WHERE claimant_id IS NOT NULL;

CREATE TABLE tickets (
    id          uuid PRIMARY KEY,
    event_id    uuid        NOT NULL REFERENCES events,
    tier_id     uuid        NOT NULL REFERENCES ticket_tiers,
    payment_id  uuid        NOT NULL REFERENCES ticket_orders,
    order_index integer     NOT NULL,
    guest_id    uuid        NOT NULL REFERENCES guests,
    price_kobo  bigint      NOT NULL,
    status      text        NOT NULL CHECK (status IN ('valid', 'refunded')),
    refund_id   uuid,
    created_at  timestamptz NOT NULL,
    UNIQUE (payment_id, order_index)
);
CREATE INDEX tickets_by_tier ON tickets (tier_id, created_at, id);
CREATE INDEX tickets_guest_id ON tickets (guest_id);
CREATE INDEX tickets_valid ON tickets (event_id, tier_id) INCLUDE (price_kobo) WHERE status = 'valid';
-- The refund sweep looks for the valid tickets of cancelled events.
CREATE INDEX events_cancelled ON events (id) WHERE status = 'cancelled';

-- +goose Down
DROP INDEX events_cancelled;
DROP TABLE tickets, ticket_orders, ticket_tiers, stock_reservations;
