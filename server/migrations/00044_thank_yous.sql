-- +goose Up
CREATE TABLE thank_you_messages (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    message  text NOT NULL
);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON thank_you_messages FOR EACH ROW EXECUTE FUNCTION announce_change('gifts');

-- A marked gift was thanked if it has a thanked_at, and else skipped. The marks of one tap share a change_number.
CREATE TABLE thank_you_marks (
    gift_id       uuid PRIMARY KEY REFERENCES gifts ON DELETE CASCADE,
    event_id      uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    change_number integer NOT NULL,
    marked_by     uuid    NOT NULL REFERENCES users
);
CREATE INDEX thank_you_marks_by_change ON thank_you_marks (event_id, change_number);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON thank_you_marks FOR EACH ROW EXECUTE FUNCTION announce_change('gifts');

-- +goose Down
DROP TABLE thank_you_marks, thank_you_messages;
