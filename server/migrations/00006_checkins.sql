-- +goose Up
-- Append-only. The device generates id. status is the result of the first upload.
CREATE TABLE scans (
    event_id       uuid        NOT NULL REFERENCES events,
    id             uuid        NOT NULL,
    guest_id       uuid REFERENCES guests CHECK ((guest_id IS NULL) = (status = 'invalid')),
    user_id        uuid        NOT NULL REFERENCES users,
    device_id      text        NOT NULL,
    status         text        NOT NULL CHECK (status IN ('checked_in', 'duplicate', 'revoked', 'invalid')),
    admitted_count integer     NOT NULL,
    scanned_at     timestamptz NOT NULL,
    received_at    timestamptz NOT NULL,
    PRIMARY KEY (event_id, id)
);
CREATE INDEX scans_guest_id ON scans (guest_id);
CREATE INDEX scans_by_time ON scans (event_id, scanned_at, id);
CREATE INDEX scans_in_conflict ON scans (event_id, guest_id) WHERE status IN ('duplicate', 'revoked');

-- Append-only, so a replayed scan cannot cancel its undo.
CREATE TABLE scan_voids (
    event_id  uuid        NOT NULL,
    scan_id   uuid        NOT NULL,
    voided_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, scan_id),
    FOREIGN KEY (event_id, scan_id) REFERENCES scans
);

-- The last report of each phone. A phone that two checkers share has a row, and a queue, for each.
CREATE TABLE scanner_devices (
    id               uuid PRIMARY KEY,
    event_id         uuid        NOT NULL REFERENCES events,
    user_id          uuid        NOT NULL REFERENCES users,
    device_id        text        NOT NULL,
    is_scanner_open  boolean     NOT NULL,
    queued_count     integer     NOT NULL,
    oldest_queued_at timestamptz,
    last_contact_at  timestamptz NOT NULL,
    scan_count       integer     NOT NULL DEFAULT 0,
    UNIQUE (event_id, user_id, device_id)
);

-- +goose Down
DROP TABLE scanner_devices, scan_voids, scans;
