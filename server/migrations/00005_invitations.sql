-- +goose Up
-- The result of one request to send invitations, which a repeated Idempotency-Key returns again.
CREATE TABLE invitation_batches (
    id                uuid PRIMARY KEY,
    queued_count      integer NOT NULL,
    unreachable_count integer NOT NULL
);

CREATE TABLE announcements (
    id                uuid PRIMARY KEY,
    event_id          uuid        NOT NULL REFERENCES events,
    message           text        NOT NULL,
    audience          text        NOT NULL,
    reached_count     integer     NOT NULL,
    unreachable_count integer     NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX announcements_by_time ON announcements (event_id, created_at, id);

-- The guests of one print link. Thousands of ids do not fit in its URL.
CREATE TABLE card_batches (
    id        uuid PRIMARY KEY,
    event_id  uuid  NOT NULL REFERENCES events,
    guest_ids jsonb NOT NULL
);

-- +goose Down
DROP TABLE card_batches, announcements, invitation_batches;
