-- +goose Up
-- A key that cannot expire guards money, and is kept as long as the ledger.
ALTER TABLE idempotency_keys
    ADD COLUMN can_expire boolean NOT NULL DEFAULT false,
    ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
UPDATE idempotency_keys SET can_expire = true WHERE split_part(scope, ':', 1) IN (
    'access-cards', 'announcements', 'checkpoints', 'events', 'funds', 'gate-codes', 'guest-imports', 'guests', 'handover', 'images',
    'invitations', 'invite-link-replies', 'invite-links', 'message-retries', 'pledge-reminders', 'pledges', 'questions', 'queue-entries',
    'registry-items', 'rounds', 'seating-runs', 'staff', 'sub-events', 'tables', 'thank-yous', 'ticket-tiers', 'vendors', 'whatsapp-queues');
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at) WHERE can_expire;

-- These tables hold only what a repeated key returns.
ALTER TABLE guest_imports ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
ALTER TABLE invitation_batches ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
ALTER TABLE invite_link_replies ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX guest_imports_by_age ON guest_imports (created_at);
CREATE INDEX invitation_batches_by_age ON invitation_batches (created_at);
CREATE INDEX invite_link_replies_by_age ON invite_link_replies (created_at);

CREATE INDEX quota_counters_by_age ON quota_counters (window_start);

CREATE INDEX messages_unbatched_by_age ON messages (created_at) WHERE batch_id IS NULL AND (guest_id IS NULL OR channel = 'push');
CREATE INDEX messages_batched_by_age ON messages (created_at) WHERE batch_id IS NOT NULL AND kind <> 'pledge_reminder';

-- The outcomes of the messages that have been deleted for their age.
CREATE TABLE archived_outcomes (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    batch_id uuid NOT NULL,
    status text NOT NULL,
    recipient_count integer NOT NULL,
    PRIMARY KEY (event_id, batch_id, status)
);

-- is_unused is the result of the check at checked_at.
ALTER TABLE images ADD COLUMN checked_at timestamptz, ADD COLUMN is_unused boolean NOT NULL DEFAULT false;
CREATE INDEX images_by_check_time ON images (coalesce(checked_at, created_at));
CREATE INDEX events_cover_image_id ON events (cover_image_id) WHERE cover_image_id IS NOT NULL;
CREATE INDEX registry_items_image_id ON registry_items (image_id) WHERE image_id IS NOT NULL;

-- Returns those of image_ids that a foreign key refers to, so a new reference needs no other change.
-- +goose StatementBegin
CREATE FUNCTION find_used_images(image_ids uuid[]) RETURNS SETOF uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
    query text;
BEGIN
    FOR query IN
        SELECT format('SELECT %1$I FROM %2$s WHERE %1$I = ANY($1)', attname, conrelid::regclass)
        FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
        WHERE confrelid = 'images'::regclass AND conrelid <> 'image_variants'::regclass
    LOOP
        RETURN QUERY EXECUTE query USING image_ids;
    END LOOP;
END $$;
-- +goose StatementEnd

-- Account deletion finds its rows through these.
CREATE INDEX payments_payer_phone ON payments (payer_phone) WHERE payer_phone IS NOT NULL;
CREATE INDEX payments_payer_email ON payments (payer_email) WHERE payer_email IS NOT NULL;
CREATE INDEX gifts_event_id ON gifts (event_id);
CREATE INDEX scanner_devices_user_id ON scanner_devices (user_id);
CREATE INDEX gate_codes_creator_id ON gate_codes (creator_id);
CREATE INDEX host_blocks_host_id ON host_blocks (host_id);

-- +goose Down
DROP INDEX payments_payer_phone, payments_payer_email, gifts_event_id, scanner_devices_user_id, gate_codes_creator_id, host_blocks_host_id;
DROP FUNCTION find_used_images;
DROP INDEX events_cover_image_id, registry_items_image_id;
ALTER TABLE images DROP COLUMN checked_at, DROP COLUMN is_unused;
DROP TABLE archived_outcomes;
DROP INDEX quota_counters_by_age, messages_unbatched_by_age, messages_batched_by_age;
ALTER TABLE invite_link_replies DROP COLUMN created_at;
ALTER TABLE invitation_batches DROP COLUMN created_at;
ALTER TABLE guest_imports DROP COLUMN created_at;
ALTER TABLE idempotency_keys DROP COLUMN can_expire, DROP COLUMN created_at;
