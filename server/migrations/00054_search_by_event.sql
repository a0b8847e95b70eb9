-- +goose Up
-- The trigrams of content, each after the first 8 characters of event_id. An index on them keeps the events apart,
-- where a plain trigram index makes a search read the matches of all. See database.BuildTrigramCondition.
-- STRICT prevents inlining, so COST makes the planner use the index, or else evaluate this condition last.
CREATE FUNCTION list_event_trigrams(event_id uuid, content text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
    RETURN string_to_array(left(event_id::text, 8) || array_to_string(show_trgm(content), ',' || left(event_id::text, 8)), ',');

-- The first number in a table's label or in a search, without leading zeros. It is empty when there is none.
CREATE FUNCTION find_table_number(label text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN coalesce(substring(normalize(label, NFKD) FROM '[1-9][0-9]*'), '');

DROP INDEX guests_search, guests_email_search, guests_by_named_table, gifts_search;

ALTER TABLE guests ADD COLUMN search_group_name text GENERATED ALWAYS AS (fold_for_search(group_name)) STORED;

-- Every search reads the whole pending list, so its size is limited.
CREATE INDEX guests_search ON guests USING gin (
    list_event_trigrams(event_id, search_name || ' ' || search_group_name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')) COLLATE "C"
) WITH (gin_pending_list_limit = 256);
CREATE INDEX gifts_search ON gifts USING gin (list_event_trigrams(event_id, search_name) COLLATE "C") WITH (gin_pending_list_limit = 64)
    WHERE succeeded_at IS NOT NULL;
-- The planner ignores the statistics of a partial index, and needs these to tell a common name from a rare one.
CREATE STATISTICS gifts_trigrams ON (list_event_trigrams(event_id, search_name)) FROM gifts;

CREATE INDEX guests_by_named_table ON guests (event_id, find_table_number(table_label), table_label)
    WHERE removed_at IS NULL AND table_label ~ '^0|\D';

-- +goose Down
DROP INDEX guests_search, guests_by_named_table, gifts_search;
DROP STATISTICS gifts_trigrams;
DROP FUNCTION list_event_trigrams, find_table_number;
ALTER TABLE guests DROP COLUMN search_group_name;
CREATE INDEX guests_search ON guests USING gin (search_name gin_trgm_ops, phone gin_trgm_ops) WITH (gin_pending_list_limit = 256);
CREATE INDEX guests_email_search ON guests USING gin (email gin_trgm_ops) WITH (gin_pending_list_limit = 256) WHERE email IS NOT NULL;
CREATE INDEX guests_by_named_table ON guests (event_id, table_label) WHERE removed_at IS NULL AND table_label ~ '^0|\D';
CREATE INDEX gifts_search ON gifts USING gin (search_name gin_trgm_ops) WITH (gin_pending_list_limit = 64) WHERE succeeded_at IS NOT NULL;
