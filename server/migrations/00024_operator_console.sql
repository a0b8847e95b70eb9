-- +goose Up
ALTER TABLE events
    ADD COLUMN is_wallet_frozen boolean NOT NULL DEFAULT false,
    ADD COLUMN is_taken_down boolean NOT NULL DEFAULT false;
-- Only a take-down empties search_text, which otherwise contains the title.
UPDATE events SET is_taken_down = true, is_wallet_frozen = true WHERE title = 'Removed event' AND search_text = '';
-- It also unlinked the cover, which is therefore among the host's images that no other event shows.
DELETE FROM images
WHERE owner_id IN (SELECT host_id FROM events WHERE is_taken_down)
  AND NOT EXISTS (SELECT FROM events WHERE cover_image_id = images.id AND NOT is_taken_down)
  AND NOT EXISTS (SELECT FROM registry_items JOIN events ON events.id = event_id WHERE image_id = images.id AND NOT is_taken_down);

-- The event whose content the message quotes.
ALTER TABLE messages ADD COLUMN event_id uuid;

CREATE TABLE audit_entries (
    id           uuid PRIMARY KEY,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    event_id     uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    action       text        NOT NULL,
    user_id      uuid REFERENCES users,
    operator     text        NOT NULL,
    reason       text        NOT NULL CHECK (operator = '' OR reason <> ''),
    reference_id uuid,
    amount_kobo  bigint      NOT NULL,
    detail       text        NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_event ON audit_entries (event_id, sequence);

-- Permits only the erasure of detail, and the cascade from a deleted draft.
-- +goose StatementBegin
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND to_jsonb(NEW) = to_jsonb(OLD) || '{"detail": ""}' THEN
        RETURN NEW;
    END IF;
    IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM events WHERE id = OLD.event_id) THEN
        RETURN OLD;
    END IF;
    RAISE EXCEPTION 'audit_entries is append-only';
END
$$;
-- +goose StatementEnd
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries FOR EACH ROW EXECUTE FUNCTION reject_audit_change();
CREATE TRIGGER audit_entries_no_truncate BEFORE TRUNCATE ON audit_entries EXECUTE FUNCTION reject_audit_change();

CREATE TABLE operator_sessions (
    token_hash bytea PRIMARY KEY,
    email      text        NOT NULL,
    csrf_token text        NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The open tasks that an email has announced.
CREATE TABLE task_alerts (
    id         uuid PRIMARY KEY,
    event_id   uuid        NOT NULL,
    check_name text        NOT NULL,
    created_at timestamptz NOT NULL
);

-- The result of the last check of the ledger.
CREATE TABLE ledger_differences (
    event_id  uuid NOT NULL,
    record_id uuid NOT NULL,
    detail    text NOT NULL,
    PRIMARY KEY (event_id, record_id)
);

-- +goose Down
DROP TABLE ledger_differences, task_alerts, operator_sessions, audit_entries;
DROP FUNCTION reject_audit_change;
ALTER TABLE messages DROP COLUMN event_id;
ALTER TABLE events DROP COLUMN is_wallet_frozen, DROP COLUMN is_taken_down;
