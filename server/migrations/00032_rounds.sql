-- +goose Up
-- A round's total is the sum of its gifts, so confirming a gift updates no row here.
CREATE TABLE rounds (
    id         uuid PRIMARY KEY,
    event_id   uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    title      text    NOT NULL,
    sort_index integer NOT NULL,
    -- A round that has been started is never deleted, because a gift can still arrive for it.
    is_removed boolean NOT NULL
);
CREATE INDEX rounds_by_event ON rounds (event_id, sort_index, id);

-- A round is active from started_at until just before ended_at. Resuming it adds a period.
CREATE TABLE round_periods (
    id         uuid PRIMARY KEY,
    event_id   uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    round_id   uuid        NOT NULL REFERENCES rounds ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    ended_at   timestamptz
);
CREATE UNIQUE INDEX round_periods_open ON round_periods (event_id) WHERE ended_at IS NULL;
CREATE INDEX round_periods_by_event ON round_periods (event_id, started_at);
CREATE INDEX round_periods_by_round ON round_periods (round_id, started_at);

ALTER TABLE gifts ADD COLUMN round_id uuid REFERENCES rounds;
CREATE INDEX gifts_round_id ON gifts (round_id) INCLUDE (event_id, status, amount_kobo) WHERE round_id IS NOT NULL;

CREATE TABLE mc_links (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    token    text NOT NULL UNIQUE
);

-- The gifts that the MC has read out. A gift without a row is unread, however late it was committed.
CREATE TABLE read_marks (
    gift_id  uuid PRIMARY KEY REFERENCES gifts,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    -- The first gift of the request that made the mark. Undo takes back a whole batch.
    batch_id uuid NOT NULL,
    sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX read_marks_by_event ON read_marks (event_id, sequence) INCLUDE (gift_id);

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON rounds FOR EACH ROW EXECUTE FUNCTION announce_change('spray');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON round_periods FOR EACH ROW EXECUTE FUNCTION announce_change('spray');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON mc_links FOR EACH ROW EXECUTE FUNCTION announce_change('spray');

-- +goose Down
ALTER TABLE gifts DROP COLUMN round_id;
DROP TABLE read_marks, mc_links, round_periods, rounds;
