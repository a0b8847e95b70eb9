-- +goose Up
-- Calendar files had no SEQUENCE, which counts as 0, so revision 1 replaces the entries of existing events.
ALTER TABLE events ADD COLUMN revision integer NOT NULL DEFAULT 1;

ALTER TABLE payments
    DROP CONSTRAINT payments_refusal_reason_check,
    ADD CONSTRAINT payments_refusal_reason_check CHECK (refusal_reason IN (
        '', 'sold_out', 'event_cancelled', 'event_ended', 'host_deleted', 'not_approved')),
    -- The signed-in giver of a named gift.
    ADD COLUMN payer_user_id uuid REFERENCES users;
CREATE INDEX payments_payer_user_id ON payments (payer_user_id) WHERE payer_user_id IS NOT NULL;

-- +goose Down
ALTER TABLE payments DROP COLUMN payer_user_id;
ALTER TABLE events DROP COLUMN revision;
