-- +goose Up
-- The stock of a code counts its uses.
CREATE TABLE discount_codes (
    id              uuid PRIMARY KEY REFERENCES stocks,
    event_id        uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    -- In upper case, without spaces.
    text            text        NOT NULL,
    token           text        NOT NULL UNIQUE,
    percent_off     integer CHECK (percent_off BETWEEN 1 AND 100),
    amount_off_kobo bigint CHECK (amount_off_kobo > 0),
    -- An empty array means every tier that is not hidden. A deleted tier's id stays, so a code never widens.
    tier_ids        jsonb       NOT NULL,
    expires_at      timestamptz,
    archived_at     timestamptz,
    sequence        bigint GENERATED ALWAYS AS IDENTITY,
    created_at      timestamptz NOT NULL,
    UNIQUE (event_id, text),
    CHECK (percent_off IS NULL OR amount_off_kobo IS NULL)
);
CREATE INDEX discount_codes_by_sequence ON discount_codes (event_id, sequence, id);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON discount_codes FOR EACH ROW EXECUTE FUNCTION announce_change('tickets');

ALTER TABLE ticket_tiers ADD COLUMN is_hidden boolean NOT NULL DEFAULT false;
ALTER TABLE events ADD COLUMN hidden_tier_ids jsonb;
ALTER TABLE ticket_orders ADD COLUMN is_complimentary boolean NOT NULL DEFAULT false;
ALTER TABLE tickets ADD COLUMN is_complimentary boolean NOT NULL DEFAULT false;

ALTER TABLE payments
    DROP CONSTRAINT payments_refusal_reason_check,
    ADD CONSTRAINT payments_refusal_reason_check CHECK (refusal_reason IN (
        '', 'sold_out', 'discount_used_up', 'event_cancelled', 'event_ended', 'host_deleted', 'not_approved', 'not_owed'));

-- +goose Down
UPDATE payments SET refusal_reason = 'sold_out' WHERE refusal_reason = 'discount_used_up';
ALTER TABLE tickets DROP COLUMN is_complimentary;
ALTER TABLE ticket_orders DROP COLUMN is_complimentary;
ALTER TABLE events DROP COLUMN hidden_tier_ids;
ALTER TABLE ticket_tiers DROP COLUMN is_hidden;
DROP TABLE discount_codes;
