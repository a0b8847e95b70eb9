-- +goose Up
-- A note is private to the event's host and co-hosts.
ALTER TABLE guests ADD COLUMN note text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE guests DROP COLUMN note;
