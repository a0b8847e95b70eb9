-- +goose Up
CREATE TABLE invite_links (
    id               uuid PRIMARY KEY,
    event_id         uuid    NOT NULL REFERENCES events ON DELETE CASCADE,
    sequence         bigint GENERATED ALWAYS AS IDENTITY,
    token            text    NOT NULL UNIQUE,
    is_main          boolean NOT NULL,
    group_name       text    NOT NULL,
    seat_limit       integer CHECK (seat_limit > 0),
    max_party_size   integer NOT NULL CHECK (max_party_size > 0),
    require_approval boolean NOT NULL,
    is_closed        boolean NOT NULL
);
CREATE INDEX invite_links_by_event ON invite_links (event_id, sequence);
CREATE UNIQUE INDEX invite_links_main ON invite_links (event_id) WHERE is_main;

INSERT INTO invite_links (id, event_id, token, is_main, group_name, max_party_size, require_approval, is_closed)
WITH existing AS MATERIALIZED (SELECT id, sha256(uuid_send(gen_random_uuid())) AS random_bytes FROM events)
SELECT gen_random_uuid(), id,
       (SELECT string_agg(substr('23456789bcdfghjkmnpqrstvwyz', get_byte(random_bytes, byte_index) % 27 + 1, 1), '')
        FROM generate_series(0, 11) AS byte_index),
       true, '', 2, false, false
FROM existing;

CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON invite_links FOR EACH ROW EXECUTE FUNCTION announce_change('guests');

-- The result of each reply, for a repeated request.
CREATE TABLE invite_link_replies (
    id           uuid PRIMARY KEY,
    invite_token text NOT NULL
);

-- invite_link_id has no foreign key: it still records where a guest came from after the link is removed.
ALTER TABLE guests
    ADD COLUMN invite_link_id        uuid,
    ADD COLUMN is_contact_unverified boolean NOT NULL DEFAULT false,
    ADD COLUMN needs_approval        boolean NOT NULL DEFAULT false;
CREATE INDEX guests_by_invite_link ON guests (invite_link_id) WHERE invite_link_id IS NOT NULL;

-- +goose Down
ALTER TABLE guests DROP COLUMN invite_link_id, DROP COLUMN is_contact_unverified, DROP COLUMN needs_approval;
DROP TABLE invite_link_replies, invite_links;
