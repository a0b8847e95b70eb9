-- +goose Up
CREATE TABLE images (
    id         uuid PRIMARY KEY,
    owner_id   uuid        NOT NULL REFERENCES users,
    jpeg       bytea       NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX images_owner_id ON images (owner_id);

CREATE TABLE events (
    id                 uuid PRIMARY KEY,
    host_id            uuid        NOT NULL REFERENCES users,
    title              text        NOT NULL,
    type               text        NOT NULL,
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL CHECK (end_at > start_at),
    venue              text        NOT NULL,
    search_text        text        NOT NULL,
    description        text        NOT NULL,
    invitation_message text        NOT NULL,
    schedule           jsonb       NOT NULL,
    cover_image_id     uuid REFERENCES images ON DELETE SET NULL,
    cover_pattern      text        NOT NULL,
    theme_color        text        NOT NULL,
    visibility         text        NOT NULL CHECK (visibility IN ('public', 'private')),
    require_approval   boolean     NOT NULL,
    require_ticket     boolean     NOT NULL,
    status             text        NOT NULL CHECK (status IN ('draft', 'published', 'live', 'ended', 'cancelled')),
    is_cancelled_draft boolean     NOT NULL DEFAULT false,
    secret             bytea       NOT NULL CHECK (length(secret) = 32),
    created_at         timestamptz NOT NULL
);
CREATE INDEX events_host_id ON events (host_id);
CREATE INDEX events_open ON events (start_at, id) WHERE status IN ('published', 'live');

-- An assignment belongs to the user who has verified its phone or email.
CREATE TABLE staff_assignments (
    id                uuid PRIMARY KEY,
    event_id          uuid        NOT NULL REFERENCES events,
    phone             text,
    email             text CHECK ((phone IS NULL) <> (email IS NULL)),
    role              text        NOT NULL CHECK (role IN ('co_host', 'checker', 'vendor_manager')),
    responsibility    text        NOT NULL,
    has_opened_event  boolean     NOT NULL DEFAULT false,
    scanning_ended_at timestamptz,
    created_at        timestamptz NOT NULL,
    removed_at        timestamptz
);
CREATE INDEX staff_assignments_event_id ON staff_assignments (event_id);
CREATE INDEX staff_assignments_phone ON staff_assignments (phone);
CREATE INDEX staff_assignments_email ON staff_assignments (email);

-- +goose Down
DROP TABLE staff_assignments, events, images;
