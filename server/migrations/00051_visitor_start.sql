-- +goose Up
-- NULL for an event with one sub-event, whose start_at every visitor sees.
ALTER TABLE events ADD COLUMN visitor_start_at timestamptz;
CREATE INDEX events_discoverable ON events ((coalesce(visitor_start_at, start_at)), id)
    WHERE status IN ('published', 'live') AND visibility = 'public';

-- +goose Down
ALTER TABLE events DROP COLUMN visitor_start_at;
