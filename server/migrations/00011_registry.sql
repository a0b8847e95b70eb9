-- +goose Up
-- A fund's total is the sum of its gifts, so confirming a contribution updates no row here.
CREATE TABLE funds (
    id          uuid PRIMARY KEY,
    event_id    uuid        NOT NULL REFERENCES events,
    title       text        NOT NULL,
    description text        NOT NULL,
    goal_kobo   bigint      NOT NULL CHECK (goal_kobo > 0),
    is_featured boolean     NOT NULL,
    archived_at timestamptz CHECK (archived_at IS NULL OR NOT is_featured),
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    created_at  timestamptz NOT NULL
);
CREATE INDEX funds_event_id ON funds (event_id);
CREATE UNIQUE INDEX funds_featured ON funds (event_id) WHERE is_featured;
ALTER TABLE gifts ADD CONSTRAINT gifts_fund_id_fkey FOREIGN KEY (fund_id) REFERENCES funds;

CREATE TABLE registry_items (
    id          uuid PRIMARY KEY,
    event_id    uuid        NOT NULL REFERENCES events,
    name        text        NOT NULL,
    image_id    uuid REFERENCES images ON DELETE SET NULL,
    price_kobo  bigint      NOT NULL CHECK (price_kobo > 0),
    quantity    integer     NOT NULL CHECK (quantity >= sold + reserved),
    sold        integer     NOT NULL CHECK (sold >= 0),
    reserved    integer     NOT NULL CHECK (reserved >= 0),
    archived_at timestamptz,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    created_at  timestamptz NOT NULL
);
CREATE INDEX registry_items_event_id ON registry_items (event_id);

CREATE TABLE registry_purchases (
    payment_id     uuid PRIMARY KEY REFERENCES payments,
    item_id        uuid    NOT NULL REFERENCES registry_items,
    quantity       integer NOT NULL CHECK (quantity > 0),
    refunded_count integer NOT NULL CHECK (refunded_count BETWEEN 0 AND quantity)
);
CREATE INDEX registry_purchases_item_id ON registry_purchases (item_id);
CREATE INDEX gifts_without_sprays ON gifts (event_id, succeeded_at, id) WHERE status = 'succeeded' AND kind <> 'spray';

-- +goose Down
DROP INDEX gifts_without_sprays;
ALTER TABLE gifts DROP CONSTRAINT gifts_fund_id_fkey;
DROP TABLE registry_purchases, registry_items, funds;
