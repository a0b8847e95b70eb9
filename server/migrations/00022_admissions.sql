-- +goose Up
ALTER TABLE guests ADD COLUMN last_admissible_at timestamptz;

-- Append-only. A revoked scan counts once its pass is valid again, and keeps its first status for replays.
CREATE TABLE scan_reinstatements (
    event_id      uuid        NOT NULL,
    scan_id       uuid        NOT NULL,
    reinstated_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, scan_id),
    FOREIGN KEY (event_id, scan_id) REFERENCES scans ON DELETE CASCADE
);

-- Scanners hold a party of one for each guest who has not replied. A new version makes them download the whole party.
UPDATE guests SET version = counter.version + unreplied.row_index
FROM (
    SELECT id, event_id, row_number() OVER (PARTITION BY event_id ORDER BY version) AS row_index
    FROM guests WHERE rsvp = 'invited' AND party_size < max_party_size AND removed_at IS NULL
) AS unreplied JOIN guest_list_versions AS counter USING (event_id)
WHERE guests.id = unreplied.id;
UPDATE guest_list_versions AS counter
SET version = greatest(counter.version, (SELECT max(version) FROM guests WHERE event_id = counter.event_id));

-- +goose Down
DROP TABLE scan_reinstatements;
ALTER TABLE guests DROP COLUMN last_admissible_at;
