-- +goose Up
ALTER TABLE payments
    DROP CONSTRAINT payments_kind_check,
    ADD CONSTRAINT payments_kind_check CHECK (kind IN ('spray', 'contribution', 'registry', 'ticket', 'top_up')),
    -- Set on an unconfirmed payment whose money Paystack has sent back.
    ADD COLUMN return_reason text NOT NULL DEFAULT '' CHECK (return_reason IN ('', 'transfer_rejected', 'charge_reversed'));
ALTER TABLE ledger_entries
    DROP CONSTRAINT ledger_entries_source_check,
    ADD CONSTRAINT ledger_entries_source_check CHECK (source IN ('spray', 'contribution', 'registry', 'ticket', 'top_up'));
ALTER TABLE events ADD COLUMN is_wallet_closed boolean NOT NULL DEFAULT false;
-- A disputed ticket has no pass and keeps its unit of stock.
ALTER TABLE tickets ADD COLUMN is_disputed boolean NOT NULL DEFAULT false CHECK (NOT is_disputed OR status = 'refunded');

UPDATE payments SET status = 'failed', return_reason = 'charge_reversed', mismatch = '', completed_at = created_at
WHERE status <> 'succeeded' AND mismatch LIKE 'Paystack reports status "revers%';

-- A partly accepted dispute had two rows: the claim, won, and the accepted part, lost.
DELETE FROM disputes AS claim USING disputes AS accepted
WHERE (claim.payment_id, claim.provider_id) = (accepted.payment_id, accepted.provider_id)
  AND claim.status = 'won' AND accepted.status = 'lost';
ALTER TABLE disputes
    DROP CONSTRAINT disputes_payment_id_provider_id_status_key,
    ADD UNIQUE (payment_id, provider_id),
    ADD COLUMN provider_status text NOT NULL DEFAULT '',
    -- When Paystack accepts the dispute unless the operator has answered it.
    ADD COLUMN deadline_at timestamptz,
    ADD COLUMN check_count integer NOT NULL DEFAULT 0,
    ADD COLUMN check_due_at timestamptz;
CREATE INDEX disputes_check_due_at ON disputes (check_due_at) WHERE check_due_at IS NOT NULL;
-- The next sweep adopts each dispute's current state, which restores the gifts and passes of the won ones.
UPDATE disputes SET check_due_at = created_at;

-- Paystack accepts a reference once, so each retry of a refund has its own.
ALTER TABLE refunds ADD COLUMN reference uuid;
UPDATE refunds SET reference = id;
ALTER TABLE refunds ALTER COLUMN reference SET NOT NULL;

-- Subtracts from the failed refunds what their payers have received since, by a refund at Paystack or a lost dispute.
-- +goose StatementBegin
DO $$
DECLARE
    repetition  refunds;
    failure     refunds;
    offset_kobo bigint;
BEGIN
    FOR repetition IN SELECT * FROM refunds WHERE is_external ORDER BY created_at LOOP
        offset_kobo := repetition.amount_kobo;
        FOR failure IN
            SELECT * FROM refunds
            WHERE payment_id = repetition.payment_id AND status = 'failed' AND created_at < repetition.created_at ORDER BY created_at
        LOOP
            EXIT WHEN offset_kobo <= 0;
            DELETE FROM refunds WHERE id = failure.id AND amount_kobo <= offset_kobo;
            UPDATE refunds SET amount_kobo = amount_kobo - offset_kobo WHERE id = failure.id;
            offset_kobo := offset_kobo - failure.amount_kobo;
        END LOOP;
    END LOOP;

    FOR failure IN SELECT * FROM refunds WHERE status = 'failed' ORDER BY created_at LOOP
        offset_kobo := (SELECT sum(amount_kobo) FROM refunds WHERE payment_id = failure.payment_id)
            + (SELECT coalesce(sum(amount_kobo), 0) FROM disputes WHERE payment_id = failure.payment_id AND status = 'lost')
            - (SELECT amount_kobo FROM payments WHERE id = failure.payment_id);
        CONTINUE WHEN offset_kobo <= 0;
        DELETE FROM refunds WHERE id = failure.id AND amount_kobo <= offset_kobo;
        UPDATE refunds SET amount_kobo = amount_kobo - offset_kobo WHERE id = failure.id;
    END LOOP;
END
$$;
-- +goose StatementEnd

-- The rest is still owed. Its debit was reversed, so it awaits funds, which blocks payouts.
-- Once its wallet covers it, its failure_reason returns it to failed, and only a person sends it.
UPDATE refunds
SET status = 'awaiting_funds', reference = gen_random_uuid(), is_external = false, provider_id = 0, attempt_count = 1,
    failure_reason = 'It failed before the upgrade. Before sending it, ask whether the host has repaid it by hand'
WHERE status = 'failed';

-- +goose Down
ALTER TABLE refunds DROP COLUMN reference;
ALTER TABLE disputes
    DROP CONSTRAINT disputes_payment_id_provider_id_key,
    ADD UNIQUE (payment_id, provider_id, status),
    DROP COLUMN provider_status, DROP COLUMN deadline_at, DROP COLUMN check_count, DROP COLUMN check_due_at;
ALTER TABLE tickets DROP COLUMN is_disputed;
ALTER TABLE events DROP COLUMN is_wallet_closed;
ALTER TABLE payments DROP COLUMN return_reason;
