-- +goose Up
DROP INDEX orders_numbered_search;
-- Every search reads the whole pending list, so it is limited to 64 kB.
CREATE INDEX orders_numbered_search ON orders USING gin (
    list_event_trigrams(event_id, search_name || ' ' || coalesce(buyer_phone, '')) COLLATE "C"
) WITH (gin_pending_list_limit = 64) WHERE number IS NOT NULL;
-- The planner ignores the statistics of a partial index.
CREATE STATISTICS orders_trigrams ON (list_event_trigrams(event_id, search_name || ' ' || coalesce(buyer_phone, ''))) FROM orders;

-- +goose Down
DROP STATISTICS orders_trigrams;
DROP INDEX orders_numbered_search;
CREATE INDEX orders_numbered_search ON orders USING gin (search_name gin_trgm_ops, buyer_phone gin_trgm_ops)
    WITH (gin_pending_list_limit = 64) WHERE number IS NOT NULL;
