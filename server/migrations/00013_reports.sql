-- +goose Up
CREATE TABLE event_reports (
    event_id    uuid        NOT NULL REFERENCES events,
    reporter_id uuid        NOT NULL REFERENCES users,
    -- The title when it was reported, since the host can change it afterwards.
    event_title text        NOT NULL,
    reason      text        NOT NULL,
    details     text        NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    PRIMARY KEY (event_id, reporter_id)
);

CREATE TABLE host_blocks (
    user_id uuid NOT NULL REFERENCES users,
    host_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (user_id, host_id)
);

-- +goose Down
DROP TABLE host_blocks, event_reports;
