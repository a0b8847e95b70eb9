-- +goose Up
-- An event's Dedicated Virtual Account. The row outlives the account, because a late transfer still needs its event.
CREATE TABLE transfer_accounts (
    id                uuid PRIMARY KEY,
    event_id          uuid    NOT NULL UNIQUE REFERENCES events ON DELETE CASCADE,
    status            text    NOT NULL CHECK (status IN ('none', 'creating', 'active', 'failed', 'closed')),
    is_enabled        boolean NOT NULL,
    hide_sender_names boolean NOT NULL,
    customer_code     text UNIQUE,
    provider_id       bigint  NOT NULL,
    bank_name         text    NOT NULL,
    account_number    text    NOT NULL,
    account_name      text    NOT NULL,
    failure_reason    text    NOT NULL,
    attempt_count     integer NOT NULL,
    due_at            timestamptz,
    -- When the deactivation was requested. The status becomes closed once Paystack has confirmed it.
    closed_at         timestamptz
);
CREATE INDEX transfer_accounts_due_at ON transfer_accounts (due_at) WHERE due_at IS NOT NULL;
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON transfer_accounts FOR EACH ROW EXECUTE FUNCTION announce_change('spray');

ALTER TABLE payments
    ADD COLUMN is_account_transfer boolean NOT NULL DEFAULT false,
    -- Restores payer_name when the host stops hiding the senders' names.
    ADD COLUMN sender_name text NOT NULL DEFAULT '';
CREATE UNIQUE INDEX payments_account_transfers ON payments (provider_id) WHERE is_account_transfer;

ALTER TABLE gifts
    ADD COLUMN method text NOT NULL DEFAULT 'checkout' CHECK (method IN ('checkout', 'bank_transfer')),
    -- These two restore display_name and leaderboard_key.
    ADD COLUMN sender_name text,
    ADD COLUMN sender_key text COLLATE "C";
CREATE INDEX gifts_with_sender ON gifts (event_id) WHERE sender_name IS NOT NULL;

-- Transfers to a Dedicated Virtual Account that no event has.
CREATE TABLE unmatched_transfers (
    id             uuid PRIMARY KEY,
    provider_id    bigint      NOT NULL UNIQUE,
    provider_ref   text        NOT NULL UNIQUE,
    amount_kobo    bigint      NOT NULL,
    currency       text        NOT NULL,
    customer_code  text        NOT NULL,
    paid_at        timestamptz NOT NULL,
    is_refunded    boolean     NOT NULL,
    resolved_at    timestamptz,
    operator_email text        NOT NULL,
    resolution     text        NOT NULL
);

-- +goose Down
DROP TABLE unmatched_transfers, transfer_accounts;
ALTER TABLE gifts DROP COLUMN method, DROP COLUMN sender_name, DROP COLUMN sender_key;
ALTER TABLE payments DROP COLUMN is_account_transfer, DROP COLUMN sender_name;
