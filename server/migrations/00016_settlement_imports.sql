-- +goose Up
-- The progress of a settlement that is not yet in imported_settlements.
CREATE TABLE settlement_imports (
    id             bigint PRIMARY KEY,
    next_page      integer     NOT NULL,
    -- How many complete readings did not add up to the settlement's total.
    mismatch_count integer     NOT NULL,
    due_at         timestamptz NOT NULL
);

-- Keyed by reference, so a transaction that appears on two pages counts once.
CREATE TABLE settlement_rows (
    settlement_id bigint NOT NULL REFERENCES settlement_imports ON DELETE CASCADE,
    provider_ref  text   NOT NULL,
    amount_kobo   bigint NOT NULL,
    PRIMARY KEY (settlement_id, provider_ref)
);

CREATE INDEX payments_unconfirmed ON payments (created_at) WHERE status <> 'succeeded';

-- Each channel has its own delivery sweep.
DROP INDEX messages_due_at;
CREATE INDEX messages_due_at ON messages (channel, due_at);

-- +goose Down
DROP INDEX messages_due_at, payments_unconfirmed;
CREATE INDEX messages_due_at ON messages (due_at);
DROP TABLE settlement_rows, settlement_imports;
