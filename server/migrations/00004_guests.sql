-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Every guest write increments its event's counter first and stamps each row with a value of its own.
CREATE TABLE guest_list_versions (
    event_id uuid PRIMARY KEY REFERENCES events,
    version  bigint NOT NULL
);

-- A guest belongs to the user who has verified its phone or email.
CREATE TABLE guests (
    id                 uuid PRIMARY KEY,
    event_id           uuid        NOT NULL REFERENCES events,
    name               text        NOT NULL,
    search_name        text        NOT NULL,
    phone              text,
    email              text,
    rsvp               text        NOT NULL CHECK (rsvp IN ('invited', 'pending_request', 'accepted', 'declined', 'rejected')),
    replied_at         timestamptz,
    party_size         integer     NOT NULL CHECK (party_size BETWEEN 1 AND max_party_size),
    max_party_size     integer     NOT NULL,
    group_name         text        NOT NULL,
    table_label        text        NOT NULL,
    invite_token       text        NOT NULL UNIQUE,
    invite_status      text        NOT NULL CHECK (invite_status IN ('not_sent', 'queued', 'sent', 'failed')),
    invite_channel     text,
    invite_error       text,
    invite_sent_at     timestamptz,
    card_number        integer,
    is_self_registered boolean     NOT NULL DEFAULT false,
    needs_ticket       boolean     NOT NULL DEFAULT false,
    ticket_id          uuid,
    ticket_tier_name   text,
    is_refunded        boolean     NOT NULL,
    checked_in_at      timestamptz,
    checked_in_by      uuid REFERENCES users,
    admitted_count     integer     NOT NULL,
    version            bigint      NOT NULL,
    created_at         timestamptz NOT NULL,
    removed_at         timestamptz
);
CREATE INDEX guests_by_name ON guests (event_id, search_name, id) WHERE removed_at IS NULL;
CREATE INDEX guests_by_reply ON guests (event_id, rsvp, search_name, id) WHERE removed_at IS NULL;
-- Every search reads the whole pending list, so it is limited to 256 kB.
CREATE INDEX guests_search ON guests USING gin (search_name gin_trgm_ops, phone gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);
CREATE INDEX guests_by_version ON guests (event_id, version);
CREATE INDEX guests_phone ON guests (phone) WHERE phone IS NOT NULL;
CREATE INDEX guests_email ON guests (email) WHERE email IS NOT NULL;

-- +goose Down
DROP TABLE guests, guest_list_versions;
