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
    -- Set on a deferred SMS until it is counted against this host's daily limit.
    quota_host_id uuid,
    attempt_count integer     NOT NULL,
    due_at        timestamptz NOT NULL
);
CREATE INDEX messages_due_at ON messages (due_at);
CREATE INDEX messages_deferred ON messages (quota_host_id, due_at) WHERE quota_host_id IS NOT NULL;

-- +goose Down
DROP TABLE messages, quota_counters, idempotency_keys;
