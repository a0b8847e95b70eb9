-- +goose Up
-- Orders the requests for a dispute's state by when they started.
CREATE SEQUENCE dispute_read_sequence;
ALTER TABLE disputes ADD COLUMN read_sequence bigint NOT NULL DEFAULT 0;
-- Paystack's ids of the refund's earlier attempts.
ALTER TABLE refunds ADD COLUMN replaced_provider_ids jsonb;

-- +goose Down
ALTER TABLE refunds DROP COLUMN replaced_provider_ids;
ALTER TABLE disputes DROP COLUMN read_sequence;
DROP SEQUENCE dispute_read_sequence;
