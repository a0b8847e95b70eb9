-- +goose Up
-- A guest sits at the table whose label is their table_label.
CREATE TABLE seating_tables (
    id         uuid PRIMARY KEY,
    event_id   uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    label      text    NOT NULL CHECK (label <> ''),
    capacity   integer NOT NULL CHECK (capacity > 0),
    group_name text    NOT NULL,
    batch_id   uuid,
    -- Orders "High table", "2", "Table 10", "A1".
    sort_key   text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
        CASE WHEN label ~ '\d'
            THEN '1' || substring(regexp_replace(lower(label), '^table[ #]*', '') FROM '^\D*') || lpad(substring(label FROM '\d+'), 40, '0')
            ELSE '0'
        END || lower(label)
    ) STORED,
    UNIQUE (event_id, label)
);

-- One automatic seating. An undo sets table_id_by_guest_id to NULL.
CREATE TABLE seating_runs (
    id                   uuid PRIMARY KEY,
    event_id             uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    sequence_number      bigint GENERATED ALWAYS AS IDENTITY,
    seated_count         integer NOT NULL,
    unseated_count       integer NOT NULL,
    table_id_by_guest_id jsonb
);
CREATE INDEX seating_runs_by_event ON seating_runs (event_id, sequence_number);

-- The spellings of one table, such as "4" and "Table 4", become the most common one. table_key is guests.GetTableKey.
WITH labelled AS (
    SELECT id, event_id, table_label, ltrim(regexp_replace(lower(table_label), '^table', ''), ' #0') AS table_key
    FROM guests WHERE table_label <> '' AND removed_at IS NULL
), spellings AS (
    SELECT event_id, table_key, mode() WITHIN GROUP (ORDER BY table_label) AS label FROM labelled GROUP BY event_id, table_key
)
UPDATE guests SET table_label = spellings.label
FROM labelled JOIN spellings USING (event_id, table_key)
WHERE guests.id = labelled.id AND guests.table_label <> spellings.label;

-- An existing label becomes a table of 10 seats, or as many as its guests need.
INSERT INTO seating_tables (id, event_id, label, capacity, group_name)
SELECT gen_random_uuid(), event_id, table_label, least(1000, greatest(10, sum(
    CASE WHEN rsvp = 'accepted' THEN party_size WHEN rsvp = 'invited' AND NOT needs_ticket THEN max_party_size ELSE 0 END
))), ''
FROM guests WHERE table_label <> '' AND removed_at IS NULL
GROUP BY event_id, table_label;

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON seating_tables FOR EACH ROW EXECUTE FUNCTION announce_change('guests');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON seating_runs FOR EACH ROW EXECUTE FUNCTION announce_change('guests');

CREATE INDEX guests_email_search ON guests USING gin (email gin_trgm_ops) WITH (gin_pending_list_limit = 256) WHERE email IS NOT NULL;

-- NULL when the announcement went to every group or table.
ALTER TABLE announcements ADD COLUMN group_name text, ADD COLUMN table_label text;

-- +goose Down
ALTER TABLE announcements DROP COLUMN group_name, DROP COLUMN table_label;
DROP INDEX guests_email_search;
DROP TABLE seating_runs, seating_tables;
