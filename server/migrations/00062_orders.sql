-- +goose Up
-- The server's registration of a payment kind is the one list of kinds.
ALTER TABLE payments DROP CONSTRAINT payments_kind_check;
ALTER TABLE ledger_entries DROP CONSTRAINT ledger_entries_source_check;

-- A stock has the id of what it counts, such as a ticket tier or a registry item.
CREATE TABLE stocks (
    id       uuid PRIMARY KEY,
    event_id uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    -- The change topic of the screens that show the counts.
    topic    text    NOT NULL,
    quantity integer NOT NULL CHECK (quantity >= sold + reserved),
    sold     integer NOT NULL DEFAULT 0 CHECK (sold >= 0),
    reserved integer NOT NULL DEFAULT 0 CHECK (reserved >= 0)
);
CREATE INDEX stocks_event_id ON stocks (event_id);
CREATE TRIGGER announce_tickets AFTER UPDATE ON stocks FOR EACH ROW WHEN (NEW.topic = 'tickets') EXECUTE FUNCTION announce_change('tickets');
CREATE TRIGGER announce_registry AFTER UPDATE ON stocks FOR EACH ROW WHEN (NEW.topic = 'registry') EXECUTE FUNCTION announce_change('registry');

INSERT INTO stocks (id, event_id, topic, quantity, sold, reserved)
SELECT id, event_id, 'tickets', quantity, sold, reserved FROM ticket_tiers
UNION ALL
SELECT id, event_id, 'registry', quantity, sold, reserved FROM registry_items;
ALTER TABLE ticket_tiers DROP COLUMN quantity, DROP COLUMN sold, DROP COLUMN reserved, ADD FOREIGN KEY (id) REFERENCES stocks;
ALTER TABLE registry_items DROP COLUMN quantity, DROP COLUMN sold, DROP COLUMN reserved, ADD FOREIGN KEY (id) REFERENCES stocks;

CREATE TABLE orders (
    id                 uuid PRIMARY KEY,
    event_id           uuid        NOT NULL REFERENCES events,
    kind               text        NOT NULL,
    number             integer,
    buyer_name         text        NOT NULL,
    buyer_phone        text,
    buyer_email        text,
    search_name        text GENERATED ALWAYS AS (fold_for_search(buyer_name)) STORED,
    discount_id        uuid REFERENCES stocks,
    discount_use_count integer     NOT NULL DEFAULT 0 CHECK ((discount_use_count > 0) = (discount_id IS NOT NULL)),
    -- These three are sums over order_lines and order_payments.
    unit_count         integer     NOT NULL CHECK (unit_count >= 0),
    total_kobo         bigint      NOT NULL CHECK (total_kobo >= 0),
    paid_kobo          bigint      NOT NULL DEFAULT 0 CHECK (paid_kobo >= 0),
    status             text        NOT NULL GENERATED ALWAYS AS (CASE
        WHEN placed_at IS NULL THEN 'pending'
        WHEN unit_count = 0 THEN 'cancelled'
        WHEN paid_kobo < total_kobo THEN 'owing'
        WHEN collected_at IS NULL THEN 'paid'
        ELSE 'collected'
    END) STORED,
    created_at         timestamptz NOT NULL,
    placed_at          timestamptz,
    collected_at       timestamptz,
    UNIQUE (event_id, number)
);
CREATE INDEX orders_open ON orders (event_id, kind) WHERE status IN ('owing', 'paid') AND collected_at IS NULL;
CREATE INDEX orders_discount_id ON orders (discount_id) WHERE discount_id IS NOT NULL;

-- The names and the price are those at checkout.
CREATE TABLE order_lines (
    order_id        uuid    NOT NULL REFERENCES orders,
    stock_id        uuid    NOT NULL REFERENCES stocks,
    line_index      integer NOT NULL DEFAULT 0,
    name            text    NOT NULL,
    variant_name    text    NOT NULL DEFAULT '',
    unit_price_kobo bigint  NOT NULL CHECK (unit_price_kobo >= 0),
    quantity        integer NOT NULL CHECK (quantity > 0),
    discount_kobo   bigint  NOT NULL DEFAULT 0 CHECK (discount_kobo >= 0),
    refunded_count  integer NOT NULL DEFAULT 0 CHECK (refunded_count BETWEEN 0 AND quantity),
    refunded_kobo   bigint  NOT NULL DEFAULT 0 CHECK (refunded_kobo BETWEEN 0 AND unit_price_kobo * quantity - discount_kobo),
    PRIMARY KEY (order_id, stock_id)
);
CREATE INDEX order_lines_stock_id ON order_lines (stock_id);

-- A row without a payment_id is money that staff recorded, outside the wallet.
CREATE TABLE order_payments (
    id            uuid PRIMARY KEY,
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    order_id      uuid   NOT NULL REFERENCES orders,
    payment_id    uuid UNIQUE REFERENCES payments CHECK ((payment_id IS NOT NULL) = (method = 'online')),
    method        text   NOT NULL CHECK (method IN ('online', 'cash', 'transfer')),
    amount_kobo   bigint NOT NULL,
    kept_kobo     bigint NOT NULL DEFAULT 0 CHECK (kept_kobo BETWEEN 0 AND amount_kobo),
    disputed_kobo bigint NOT NULL DEFAULT 0 CHECK (disputed_kobo BETWEEN 0 AND kept_kobo),
    received_at   timestamptz,
    recorded_by   uuid REFERENCES users,
    voided_at     timestamptz,
    void_reason   text   NOT NULL DEFAULT '',
    -- The refunded part of recorded money that staff have returned in person.
    handed_back_kobo bigint NOT NULL DEFAULT 0 CHECK (handed_back_kobo BETWEEN 0 AND amount_kobo - kept_kobo)
);
CREATE INDEX order_payments_order_id ON order_payments (order_id);

-- Each ticket order and registry purchase becomes an order with one line and one payment.
-- An order gets an id of its own, because a payment's id is its payer's secret.
WITH purchases AS (
    SELECT payment_id, buyer_name, buyer_phone, buyer_email, tier_id AS stock_id, tier_name AS name, quantity,
           (SELECT count(*) FROM tickets WHERE payment_id = ticket_orders.payment_id AND status = 'refunded' AND NOT is_disputed) AS refunded_count
    FROM ticket_orders
    UNION ALL
    SELECT payment_id, '', NULL, NULL, item_id, name, quantity, refunded_count
    FROM registry_purchases JOIN registry_items ON id = item_id
), migrated AS MATERIALIZED (
    SELECT gen_random_uuid() AS order_id, purchases.*, event_id, kind, amount_kobo, amount_kobo / quantity AS unit_price_kobo,
           created_at, placed_at, kept_kobo, least(open_dispute_kobo, kept_kobo) AS disputed_kobo
    FROM purchases JOIN payments ON payments.id = payment_id,
    LATERAL (SELECT CASE WHEN status = 'succeeded' AND refusal_reason = '' THEN coalesce(completed_at, created_at) END AS placed_at) AS placement,
    LATERAL (SELECT coalesce(sum(amount_kobo), 0) AS refund_kobo FROM refunds WHERE payment_id = payments.id) AS refund_totals,
    LATERAL (
        SELECT coalesce(sum(amount_kobo) FILTER (WHERE status = 'open'), 0) AS open_dispute_kobo,
               coalesce(sum(amount_kobo) FILTER (WHERE status = 'lost'), 0) AS lost_dispute_kobo
        FROM disputes WHERE payment_id = payments.id
    ) AS dispute_totals,
    LATERAL (SELECT CASE WHEN placed_at IS NULL THEN 0 ELSE greatest(amount_kobo - refund_kobo - lost_dispute_kobo, 0) END AS kept_kobo) AS remainder
), new_orders AS (
    INSERT INTO orders (id, event_id, kind, buyer_name, buyer_phone, buyer_email, unit_count, total_kobo, paid_kobo, created_at, placed_at)
    SELECT order_id, event_id, kind, buyer_name, buyer_phone, buyer_email, quantity - refunded_count,
           (quantity - refunded_count) * unit_price_kobo, kept_kobo - disputed_kobo, created_at, placed_at
    FROM migrated
), new_lines AS (
    INSERT INTO order_lines (order_id, stock_id, name, unit_price_kobo, quantity, refunded_count, refunded_kobo)
    SELECT order_id, stock_id, name, unit_price_kobo, quantity, refunded_count, refunded_count * unit_price_kobo FROM migrated
)
INSERT INTO order_payments (id, order_id, payment_id, method, amount_kobo, kept_kobo, disputed_kobo, received_at)
SELECT gen_random_uuid(), order_id, payment_id, 'online', amount_kobo, kept_kobo, disputed_kobo, placed_at FROM migrated;

DROP TABLE registry_purchases;
ALTER TABLE ticket_orders
    DROP COLUMN event_id, DROP COLUMN tier_name, DROP COLUMN price_kobo, DROP COLUMN quantity,
    DROP COLUMN buyer_name, DROP COLUMN buyer_phone, DROP COLUMN buyer_email, DROP COLUMN created_at;
CREATE INDEX ticket_orders_tier_id ON ticket_orders (tier_id);

-- The reserved count by stock id.
ALTER TABLE stock_reservations ADD COLUMN units jsonb;
UPDATE stock_reservations SET units = jsonb_build_object(product_id, quantity);
ALTER TABLE stock_reservations ALTER COLUMN units SET NOT NULL, DROP COLUMN product_table, DROP COLUMN product_id, DROP COLUMN quantity;

-- +goose Down
DROP INDEX ticket_orders_tier_id;
ALTER TABLE stock_reservations ADD COLUMN product_table text, ADD COLUMN product_id uuid, ADD COLUMN quantity integer;
UPDATE stock_reservations
SET product_table = CASE kind WHEN 'ticket' THEN 'ticket_tiers' ELSE 'registry_items' END, product_id = stock_id, quantity = order_lines.quantity
FROM order_payments JOIN order_lines USING (order_id) JOIN orders ON orders.id = order_id
WHERE order_payments.payment_id = stock_reservations.payment_id;
ALTER TABLE stock_reservations DROP COLUMN units;

ALTER TABLE ticket_orders
    ADD COLUMN event_id uuid REFERENCES events, ADD COLUMN tier_name text, ADD COLUMN price_kobo bigint, ADD COLUMN quantity integer,
    ADD COLUMN buyer_name text, ADD COLUMN buyer_phone text, ADD COLUMN buyer_email text, ADD COLUMN created_at timestamptz;
UPDATE ticket_orders
SET event_id = orders.event_id, tier_name = name, price_kobo = unit_price_kobo, quantity = order_lines.quantity,
    buyer_name = orders.buyer_name, buyer_phone = orders.buyer_phone, buyer_email = orders.buyer_email, created_at = orders.created_at
FROM order_payments JOIN order_lines USING (order_id) JOIN orders ON orders.id = order_id
WHERE order_payments.payment_id = ticket_orders.payment_id;

CREATE TABLE registry_purchases (
    payment_id     uuid PRIMARY KEY REFERENCES payments,
    item_id        uuid    NOT NULL REFERENCES registry_items,
    quantity       integer NOT NULL CHECK (quantity > 0),
    refunded_count integer NOT NULL CHECK (refunded_count BETWEEN 0 AND quantity)
);
INSERT INTO registry_purchases
SELECT payment_id, stock_id, quantity, refunded_count
FROM order_payments JOIN order_lines USING (order_id) JOIN orders ON orders.id = order_id WHERE kind = 'registry';

ALTER TABLE ticket_tiers ADD COLUMN quantity integer, ADD COLUMN sold integer, ADD COLUMN reserved integer, ADD CHECK (quantity >= sold + reserved);
UPDATE ticket_tiers SET quantity = stocks.quantity, sold = stocks.sold, reserved = stocks.reserved FROM stocks WHERE stocks.id = ticket_tiers.id;
ALTER TABLE registry_items ADD COLUMN quantity integer, ADD COLUMN sold integer, ADD COLUMN reserved integer, ADD CHECK (quantity >= sold + reserved);
UPDATE registry_items SET quantity = stocks.quantity, sold = stocks.sold, reserved = stocks.reserved FROM stocks WHERE stocks.id = registry_items.id;
DROP TABLE order_payments, order_lines, orders, stocks CASCADE;

ALTER TABLE payments ADD CONSTRAINT payments_kind_check CHECK (kind IN ('spray', 'contribution', 'registry', 'ticket', 'top_up'));
ALTER TABLE ledger_entries ADD CONSTRAINT ledger_entries_source_check CHECK (source IN ('spray', 'contribution', 'registry', 'ticket', 'top_up'));
