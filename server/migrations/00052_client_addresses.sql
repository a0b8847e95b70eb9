-- +goose Up
-- A requester is the keyed hash of an address, or the user who owns the destination.
ALTER TABLE sign_in_codes
    ADD COLUMN requester         text  NOT NULL DEFAULT '',
    -- One element for each wrong attempt.
    ADD COLUMN failed_requesters jsonb NOT NULL DEFAULT '[]';
CREATE INDEX sign_in_codes_by_age ON sign_in_codes (is_used, created_at);

-- The keyed hash of the address that started a checkout. A row is deleted when its minute has passed.
CREATE TABLE checkout_addresses (
    client_address text        NOT NULL,
    window_start   timestamptz NOT NULL,
    payment_id     uuid        NOT NULL,
    PRIMARY KEY (client_address, window_start, payment_id)
);

-- +goose Down
DROP TABLE checkout_addresses;
DROP INDEX sign_in_codes_by_age;
ALTER TABLE sign_in_codes DROP COLUMN requester, DROP COLUMN failed_requesters;
