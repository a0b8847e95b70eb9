-- +goose Up
-- Format 1 created an event's spray settings on first read. They are now created with the event.
INSERT INTO spray_configs (event_id, enabled, presets_kobo, min_kobo, max_kobo, hide_amounts, hide_leaderboard, public_slug, big_screen_token)
WITH missing AS MATERIALIZED (
    SELECT id, sha256(uuid_send(gen_random_uuid())) AS random_bytes
    FROM events WHERE NOT EXISTS (SELECT FROM spray_configs WHERE event_id = events.id)
)
SELECT id, true, '[20000, 50000, 100000, 500000]', 10000, 100000000, false, false,
       (SELECT string_agg(substr('23456789bcdfghjkmnpqrstvwxyz', get_byte(random_bytes, byte_index) % 28 + 1, 1), '')
        FROM generate_series(0, 7) AS byte_index),
       replace(gen_random_uuid()::text, '-', '')
FROM missing;

CREATE INDEX gifts_hidden ON gifts (event_id, id) WHERE status = 'succeeded' AND is_hidden;

-- +goose Down
DROP INDEX gifts_hidden;
