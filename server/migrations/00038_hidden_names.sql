-- +goose Up
-- Every gift of the event with this leaderboard_key is hidden, including later ones.
CREATE TABLE hidden_names (
    id              uuid PRIMARY KEY,
    event_id        uuid             NOT NULL REFERENCES events ON DELETE CASCADE,
    leaderboard_key text COLLATE "C" NOT NULL,
    display_name    text             NOT NULL,
    created_at      timestamptz      NOT NULL,
    UNIQUE (event_id, leaderboard_key)
);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON hidden_names FOR EACH ROW EXECUTE FUNCTION announce_change('gifts');

-- +goose Down
DROP TABLE hidden_names;
