-- +goose Up
-- The running totals of ledger_entries. A group can have several rows, which a reader sums.
-- No sum is indexed and the pages are half empty, so an update writes no index entry.
CREATE TABLE ledger_totals (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id          uuid   NOT NULL,
    kind              text   NOT NULL,
    source            text,
    entry_count       bigint NOT NULL,
    gross_kobo        bigint NOT NULL,
    provider_fee_kobo bigint NOT NULL,
    platform_fee_kobo bigint NOT NULL,
    pending_kobo      bigint NOT NULL,
    available_kobo    bigint NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX ledger_totals_event_id ON ledger_totals (event_id);

-- Adds to a row that no other transaction has locked, or else inserts one, so it never waits.
-- +goose StatementBegin
CREATE FUNCTION update_ledger_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    delta record;
BEGIN
    FOR delta IN
        SELECT event_id, kind, source, count(*) AS entry_count, sum(gross_kobo) AS gross_kobo,
               sum(provider_fee_kobo) AS provider_fee_kobo, sum(platform_fee_kobo) AS platform_fee_kobo,
               sum(pending_kobo) AS pending_kobo, sum(available_kobo) AS available_kobo
        FROM new_entries GROUP BY event_id, kind, source
    LOOP
        UPDATE ledger_totals
        SET entry_count = entry_count + delta.entry_count, gross_kobo = gross_kobo + delta.gross_kobo,
            provider_fee_kobo = provider_fee_kobo + delta.provider_fee_kobo, platform_fee_kobo = platform_fee_kobo + delta.platform_fee_kobo,
            pending_kobo = pending_kobo + delta.pending_kobo, available_kobo = available_kobo + delta.available_kobo
        WHERE id = (
            SELECT id FROM ledger_totals
            WHERE event_id = delta.event_id AND (kind, source) IS NOT DISTINCT FROM (delta.kind, delta.source)
            LIMIT 1 FOR UPDATE SKIP LOCKED);
        IF NOT FOUND THEN
            INSERT INTO ledger_totals (event_id, kind, source, entry_count, gross_kobo, provider_fee_kobo, platform_fee_kobo, pending_kobo, available_kobo)
            VALUES (delta.event_id, delta.kind, delta.source, delta.entry_count, delta.gross_kobo,
                    delta.provider_fee_kobo, delta.platform_fee_kobo, delta.pending_kobo, delta.available_kobo);
        END IF;
    END LOOP;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- Creating the trigger blocks writers until the commit, so the backfill counts each entry once.
CREATE TRIGGER update_totals AFTER INSERT ON ledger_entries REFERENCING NEW TABLE AS new_entries EXECUTE FUNCTION update_ledger_totals();

INSERT INTO ledger_totals (event_id, kind, source, entry_count, gross_kobo, provider_fee_kobo, platform_fee_kobo, pending_kobo, available_kobo)
SELECT event_id, kind, source, count(*), sum(gross_kobo), sum(provider_fee_kobo), sum(platform_fee_kobo), sum(pending_kobo), sum(available_kobo)
FROM ledger_entries GROUP BY event_id, kind, source;

CREATE INDEX refunds_owed ON refunds (event_id, created_at, id) WHERE status IN ('awaiting_funds', 'failed');
CREATE INDEX disputes_open ON disputes (payment_id) WHERE status = 'open';
CREATE INDEX payments_failed_by_event ON payments (event_id, completed_at) WHERE status = 'failed';

-- +goose Down
DROP INDEX payments_failed_by_event, disputes_open, refunds_owed;
DROP FUNCTION update_ledger_totals CASCADE;
DROP TABLE ledger_totals;
