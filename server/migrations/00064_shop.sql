-- +goose Up
ALTER TABLE payments
    DROP CONSTRAINT payments_refusal_reason_check,
    ADD CONSTRAINT payments_refusal_reason_check CHECK (refusal_reason IN (
        '', 'sold_out', 'event_cancelled', 'event_ended', 'host_deleted', 'not_approved', 'not_owed'));

-- An event without a row has the default settings.
CREATE TABLE shop_settings (
    event_id            uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    order_deadline      timestamptz,
    collection_address  text    NOT NULL,
    collection_times    text    NOT NULL,
    allows_part_payment boolean NOT NULL,
    min_payment_percent integer NOT NULL CHECK (min_payment_percent BETWEEN 1 AND 99)
);

CREATE TABLE products (
    id                 uuid PRIMARY KEY,
    event_id           uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    sequence           bigint GENERATED ALWAYS AS IDENTITY,
    name               text NOT NULL,
    description        text NOT NULL,
    image_id           uuid REFERENCES images ON DELETE SET NULL,
    -- These three override the shop's settings.
    order_deadline     timestamptz,
    collection_address text NOT NULL,
    collection_times   text NOT NULL,
    archived_at        timestamptz
);
CREATE INDEX products_by_event ON products (event_id, sequence);
CREATE INDEX products_image_id ON products (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE product_variants (
    id          uuid PRIMARY KEY REFERENCES stocks,
    event_id    uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    product_id  uuid    NOT NULL REFERENCES products ON DELETE CASCADE,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    name        text    NOT NULL,
    price_kobo  bigint  NOT NULL CHECK (price_kobo > 0),
    is_archived boolean NOT NULL
);
CREATE INDEX product_variants_event_id ON product_variants (event_id);
CREATE INDEX product_variants_product_id ON product_variants (product_id);

CREATE TABLE shop_orders (
    order_id     uuid PRIMARY KEY REFERENCES orders,
    token        text NOT NULL UNIQUE,
    guest_id     uuid REFERENCES guests ON UPDATE CASCADE ON DELETE SET NULL,
    user_id      uuid REFERENCES users,
    collected_by uuid REFERENCES users
);
CREATE INDEX shop_orders_guest_id ON shop_orders (guest_id) WHERE guest_id IS NOT NULL;
CREATE INDEX shop_orders_user_id ON shop_orders (user_id) WHERE user_id IS NOT NULL;

-- Only a placed shop order has a number.
CREATE INDEX orders_by_status ON orders (event_id, status, number, id) WHERE number IS NOT NULL;
-- Every search reads the whole pending list, so it is limited to 64 kB.
CREATE INDEX orders_numbered_search ON orders USING gin (search_name gin_trgm_ops, buyer_phone gin_trgm_ops)
    WITH (gin_pending_list_limit = 64) WHERE number IS NOT NULL;

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON shop_settings FOR EACH ROW EXECUTE FUNCTION announce_change('shop');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON products FOR EACH ROW EXECUTE FUNCTION announce_change('shop');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON product_variants FOR EACH ROW EXECUTE FUNCTION announce_change('shop');
CREATE TRIGGER announce_shop AFTER UPDATE ON stocks FOR EACH ROW WHEN (NEW.topic = 'shop') EXECUTE FUNCTION announce_change('shop');
CREATE TRIGGER announce_shop AFTER UPDATE ON orders FOR EACH ROW WHEN (NEW.kind = 'shop') EXECUTE FUNCTION announce_change('shop');

-- +goose Down
DROP TRIGGER announce_shop ON orders;
DROP TRIGGER announce_shop ON stocks;
DROP INDEX orders_by_status, orders_numbered_search;
DROP TABLE shop_orders, product_variants, products, shop_settings;
