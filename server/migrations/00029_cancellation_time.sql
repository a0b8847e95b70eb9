-- +goose Up
ALTER TABLE events ADD COLUMN cancelled_at timestamptz;

-- +goose Down
ALTER TABLE events DROP COLUMN cancelled_at;
