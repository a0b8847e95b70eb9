-- +goose Up
CREATE TABLE idempotency_keys (
    scope      text        NOT NULL,
    key        uuid        NOT NULL,
    body_hash  bytea       NOT NULL,
    result_id  uuid        NOT NULL,
    PRIMARY KEY (scope, key)
);

CREATE TABLE quota_counters (
    key          text PRIMARY KEY,
    window_start timestamptz NOT NULL,
    used         bigint      NOT NULL
);

CREATE TABLE messages (
    id            uuid PRIMARY KEY,
    channel       text        NOT NULL CHECK (channel IN ('sms', 'email', 'push')),
    recipient     text        NOT NULL,
    kind          text        NOT NULL,
    reference_id  uuid,
    subject       text        NOT NULL,
    body          text        NOT NULL,
    layout        jsonb       NOT NULL,
    attempt_count integer     NOT NULL,
    due_at        timestamptz NOT NULL
);
CREATE INDEX messages_due_at ON messages (due_at);

-- +goose Down
DROP TABLE messages, quota_counters, idempotency_keys;
