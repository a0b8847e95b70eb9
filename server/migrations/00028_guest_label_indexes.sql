-- +goose Up
CREATE INDEX guests_by_group ON guests (event_id, group_name) WHERE removed_at IS NULL AND group_name <> '';
CREATE INDEX guests_by_table ON guests (event_id, table_label) WHERE removed_at IS NULL AND table_label <> '';
-- A search lists the labels that are not plain numbers, of which an event has few.
CREATE INDEX guests_by_named_table ON guests (event_id, table_label) WHERE removed_at IS NULL AND table_label ~ '^0|\D';

-- +goose Down
DROP INDEX guests_by_group, guests_by_table, guests_by_named_table;
