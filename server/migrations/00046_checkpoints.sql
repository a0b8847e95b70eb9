-- +goose Up
-- An entry has its sub-event's id and no row. A removed checkpoint stays, for its scans.
CREATE TABLE checkpoints (
    id           uuid PRIMARY KEY,
    event_id     uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    sub_event_id uuid    NOT NULL,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    name         text    NOT NULL,
    kind         text    NOT NULL CHECK (kind IN ('per_person', 'per_party', 're_entry')),
    audience     jsonb   NOT NULL,
    is_removed   boolean NOT NULL
);
CREATE INDEX checkpoints_by_event ON checkpoints (event_id, sequence);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON checkpoints FOR EACH ROW EXECUTE FUNCTION announce_change('event');

-- The original entry has the event's id.
ALTER TABLE scans ADD COLUMN checkpoint_id uuid;
UPDATE scans SET checkpoint_id = event_id;
ALTER TABLE scans ALTER COLUMN checkpoint_id SET NOT NULL, DROP CONSTRAINT scans_status_check,
    ADD CONSTRAINT scans_status_check CHECK (status IN ('checked_in', 'duplicate', 'revoked', 'not_eligible', 'invalid'));
DROP INDEX scans_in_conflict;
CREATE INDEX scans_in_conflict ON scans (event_id, guest_id) WHERE status IN ('duplicate', 'revoked', 'not_eligible');

ALTER TABLE scanner_devices ADD COLUMN checkpoint_id uuid;

-- What the scans of one pass add up to at one checkpoint.
CREATE TABLE admissions (
    guest_id        uuid        NOT NULL REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE,
    checkpoint_id   uuid        NOT NULL,
    event_id        uuid        NOT NULL,
    admitted_at     timestamptz NOT NULL,
    admitted_by     uuid        NOT NULL,
    admitted_count  integer     NOT NULL,
    max_entry_count integer     NOT NULL,
    is_first_entry  boolean     NOT NULL,
    PRIMARY KEY (guest_id, checkpoint_id)
);
CREATE INDEX admissions_by_checkpoint ON admissions (checkpoint_id, admitted_at);
CREATE INDEX admissions_first_entries ON admissions (event_id) WHERE is_first_entry;

INSERT INTO admissions (guest_id, checkpoint_id, event_id, admitted_at, admitted_by, admitted_count, max_entry_count, is_first_entry)
SELECT id, event_id, event_id, checked_in_at, checked_in_by, admitted_count, admitted_count, true FROM guests WHERE checked_in_at IS NOT NULL;
ALTER TABLE guests DROP COLUMN checked_in_at, DROP COLUMN checked_in_by, DROP COLUMN admitted_count;

-- +goose Down
ALTER TABLE guests ADD COLUMN checked_in_at timestamptz, ADD COLUMN checked_in_by uuid REFERENCES users,
    ADD COLUMN admitted_count integer NOT NULL DEFAULT 0;
ALTER TABLE guests ALTER COLUMN admitted_count DROP DEFAULT;
UPDATE guests SET checked_in_at = admitted_at, checked_in_by = admitted_by, admitted_count = max_entry_count
FROM admissions WHERE guest_id = guests.id AND is_first_entry;

ALTER TABLE scanner_devices DROP COLUMN checkpoint_id;
-- Without its checkpoint, a scan for food would count as an entry.
DELETE FROM scans WHERE checkpoint_id IN (SELECT id FROM checkpoints);
UPDATE scans SET status = 'revoked' WHERE status = 'not_eligible';
ALTER TABLE scans DROP COLUMN checkpoint_id, DROP CONSTRAINT scans_status_check,
    ADD CONSTRAINT scans_status_check CHECK (status IN ('checked_in', 'duplicate', 'revoked', 'invalid'));
DROP INDEX scans_in_conflict;
CREATE INDEX scans_in_conflict ON scans (event_id, guest_id) WHERE status IN ('duplicate', 'revoked');
DROP TABLE admissions, checkpoints;
