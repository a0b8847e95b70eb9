-- +goose Up
-- An event's balances are the sums of pending_kobo and available_kobo.
CREATE TABLE ledger_entries (
    id                uuid PRIMARY KEY,
    sequence          bigint GENERATED ALWAYS AS IDENTITY,
    event_id          uuid        NOT NULL REFERENCES events,
    kind              text        NOT NULL CHECK (kind IN (
        'credit', 'settlement', 'fee_correction', 'refund', 'refund_reversal',
        'dispute', 'dispute_reversal', 'payout', 'payout_reversal')),
    -- The payment, refund, dispute or payout that caused the entry.
    reference_id      uuid        NOT NULL,
    payment_id        uuid,
    source            text CHECK (source IN ('spray', 'contribution', 'registry', 'ticket')),
    label             text        NOT NULL,
    gross_kobo        bigint      NOT NULL CHECK (gross_kobo >= 0),
    provider_fee_kobo bigint      NOT NULL,
    platform_fee_kobo bigint      NOT NULL,
    is_fee_estimated  boolean     NOT NULL,
    pending_kobo      bigint      NOT NULL,
    available_kobo    bigint      NOT NULL,
    created_at        timestamptz NOT NULL,
    UNIQUE (reference_id, kind)
);
CREATE INDEX ledger_entries_by_event ON ledger_entries (event_id, kind, source, sequence);
CREATE INDEX ledger_entries_listed ON ledger_entries (event_id, sequence, id) WHERE kind <> 'settlement';
CREATE INDEX ledger_entries_payment_id ON ledger_entries (payment_id);

-- +goose StatementBegin
CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_entries is append-only';
END
$$;
-- +goose StatementEnd

-- label is left out: it holds a name, which deleting an account erases.
CREATE TRIGGER ledger_entries_append_only
    BEFORE DELETE OR TRUNCATE OR UPDATE OF
        id, sequence, event_id, kind, reference_id, payment_id, source, gross_kobo, provider_fee_kobo,
        platform_fee_kobo, is_fee_estimated, pending_kobo, available_kobo, created_at
    ON ledger_entries EXECUTE FUNCTION reject_ledger_change();

-- The successful Paystack settlements whose transactions were copied to settled_transactions.
CREATE TABLE imported_settlements (
    id bigint PRIMARY KEY
);

-- A row is deleted once its payment is credited and released.
CREATE TABLE settled_transactions (
    provider_ref text PRIMARY KEY,
    fee_kobo     bigint
);

CREATE TABLE bank_accounts (
    event_id       uuid PRIMARY KEY REFERENCES events,
    bank_code      text NOT NULL,
    bank_name      text NOT NULL,
    account_number text NOT NULL,
    account_name   text NOT NULL,
    recipient_code text NOT NULL
);

-- A payout copies its bank account, so a later change of account cannot redirect it.
CREATE TABLE payouts (
    id              uuid PRIMARY KEY,
    event_id        uuid        NOT NULL REFERENCES events,
    amount_kobo     bigint      NOT NULL CHECK (amount_kobo > 0),
    bank_code       text        NOT NULL,
    bank_name       text        NOT NULL,
    account_number  text        NOT NULL,
    account_name    text        NOT NULL,
    recipient_code  text        NOT NULL,
    status          text        NOT NULL CHECK (status IN ('requested', 'processing', 'paid', 'failed')),
    -- Paystack's last transfer status, or the code of its refusal.
    provider_status text        NOT NULL,
    attempt_count   integer     NOT NULL,
    check_due_at    timestamptz,
    created_at      timestamptz NOT NULL,
    completed_at    timestamptz
);
CREATE INDEX payouts_event_id ON payouts (event_id);
CREATE INDEX payouts_check_due_at ON payouts (check_due_at) WHERE check_due_at IS NOT NULL;

-- +goose Down
DROP TABLE payouts, bank_accounts, settled_transactions, imported_settlements, ledger_entries;
DROP FUNCTION reject_ledger_change;
