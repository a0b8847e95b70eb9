-- +goose Up
ALTER TABLE guests ADD COLUMN keeps_pass_after_refund boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE guests DROP COLUMN keeps_pass_after_refund;
