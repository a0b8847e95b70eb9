-- +goose Up
-- A removed question stays, because its answers refer to it.
CREATE TABLE questions (
    id          uuid PRIMARY KEY,
    event_id    uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    prompt      text NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('text', 'choice')),
    choices     jsonb NOT NULL,
    is_required boolean NOT NULL,
    is_removed  boolean NOT NULL
);
CREATE INDEX questions_by_event ON questions (event_id, sequence);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON questions FOR EACH ROW EXECUTE FUNCTION announce_change('guests');

-- Each answer's text by its question's id. NULL without answers.
ALTER TABLE guests ADD COLUMN answers jsonb;
-- One such object for each ticket.
ALTER TABLE ticket_orders ADD COLUMN attendee_answers jsonb;

-- +goose Down
ALTER TABLE ticket_orders DROP COLUMN attendee_answers;
ALTER TABLE guests DROP COLUMN answers;
DROP TABLE questions;
