-- +goose Up
-- The counts of one import, which a repeated Idempotency-Key returns again.
CREATE TABLE guest_imports (
    id            uuid PRIMARY KEY,
    created_count integer NOT NULL,
    updated_count integer NOT NULL
);

-- +goose Down
DROP TABLE guest_imports;
