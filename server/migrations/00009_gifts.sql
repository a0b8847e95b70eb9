-- +goose Up
CREATE TABLE spray_configs (
    event_id         uuid PRIMARY KEY REFERENCES events,
    enabled          boolean NOT NULL,
    presets_kobo     jsonb   NOT NULL,
    min_kobo         bigint  NOT NULL CHECK (min_kobo > 0),
    max_kobo         bigint  NOT NULL CHECK (max_kobo >= min_kobo),
    hide_amounts     boolean NOT NULL,
    hide_leaderboard boolean NOT NULL,
    public_slug      text    NOT NULL UNIQUE,
    slug_replaced_at timestamptz,
    big_screen_token text    NOT NULL UNIQUE
);

-- A gift counts while its status is succeeded. Its payment records a failure and the fees.
CREATE TABLE gifts (
    id               uuid PRIMARY KEY,
    event_id         uuid        NOT NULL REFERENCES events,
    payment_id       uuid        NOT NULL UNIQUE REFERENCES payments,
    kind             text        NOT NULL CHECK (kind IN ('spray', 'contribution', 'registry')),
    fund_id          uuid CHECK ((fund_id IS NOT NULL) = (kind = 'contribution')),
    registry_item_id uuid CHECK ((registry_item_id IS NOT NULL) = (kind = 'registry')),
    amount_kobo      bigint      NOT NULL CHECK (amount_kobo > 0),
    -- Both are NULL for an anonymous gift.
    display_name     text,
    leaderboard_key  text COLLATE "C" CHECK ((leaderboard_key IS NULL) = (display_name IS NULL)),
    message          text        NOT NULL DEFAULT '',
    is_hidden        boolean     NOT NULL DEFAULT false,
    status           text        NOT NULL CHECK (status IN ('pending', 'succeeded', 'refunded')),
    note_count       integer     NOT NULL DEFAULT 0,
    thrown_count     integer     NOT NULL DEFAULT 0 CHECK (thrown_count BETWEEN 0 AND note_count),
    created_at       timestamptz NOT NULL,
    succeeded_at     timestamptz CHECK (succeeded_at IS NOT NULL OR status <> 'succeeded')
);
CREATE INDEX gifts_feed ON gifts (event_id, succeeded_at DESC, id DESC) INCLUDE (amount_kobo, kind, is_hidden)
    WHERE status = 'succeeded';
CREATE INDEX gifts_leaderboard ON gifts (event_id, leaderboard_key, succeeded_at) INCLUDE (amount_kobo)
    WHERE status = 'succeeded' AND leaderboard_key IS NOT NULL AND NOT is_hidden;
CREATE INDEX gifts_fund_id ON gifts (fund_id) INCLUDE (status, amount_kobo) WHERE fund_id IS NOT NULL;
CREATE INDEX gifts_registry_item_id ON gifts (registry_item_id) WHERE registry_item_id IS NOT NULL;

-- +goose Down
DROP TABLE gifts, spray_configs;
