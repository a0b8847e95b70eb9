-- +goose Up
CREATE TABLE vendors (
    id           uuid PRIMARY KEY,
    event_id     uuid        NOT NULL REFERENCES events,
    name         text        NOT NULL,
    category     text        NOT NULL,
    contact      text        NOT NULL,
    assignment   text        NOT NULL,
    sort_key     text COLLATE "C" NOT NULL,
    fee_kobo     bigint      NOT NULL CHECK (fee_kobo >= 0),
    paid_kobo    bigint      NOT NULL CHECK (paid_kobo >= 0),
    arrived_at   timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE INDEX vendors_by_category ON vendors (event_id, sort_key, id);

-- +goose Down
DROP TABLE vendors;
