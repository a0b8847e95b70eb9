-- +goose Up
-- When the session's user last entered a code. It is null for a session from before this column.
ALTER TABLE sessions ADD COLUMN verified_at timestamptz;

-- +goose Down
ALTER TABLE sessions DROP COLUMN verified_at;
