-- +goose Up
-- An usher has no contact, and so no way to sign in again.
ALTER TABLE users ADD COLUMN is_usher boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT users_usher_has_no_contact CHECK (NOT is_usher OR num_nonnulls(phone, email) = 0);
CREATE INDEX users_named_ushers ON users (created_at) WHERE is_usher AND display_name <> '';

ALTER TABLE staff_assignments ADD COLUMN usher_id uuid UNIQUE REFERENCES users,
    DROP CONSTRAINT staff_assignments_check,
    ADD CONSTRAINT staff_assignments_one_holder CHECK (num_nonnulls(phone, email, usher_id) = 1),
    ADD CONSTRAINT staff_assignments_usher_is_checker CHECK (usher_id IS NULL OR role = 'checker');

CREATE TABLE gate_codes (
    id             uuid PRIMARY KEY,
    event_id       uuid        NOT NULL REFERENCES events ON DELETE CASCADE,
    token          text        NOT NULL UNIQUE,
    gate_name      text        NOT NULL,
    -- An entry checkpoint has no row to refer to.
    checkpoint_id  uuid,
    creator_id     uuid        NOT NULL REFERENCES users,
    expires_at     timestamptz NOT NULL,
    usher_id       uuid REFERENCES users,
    claim_key_hash bytea
);
CREATE INDEX gate_codes_by_event ON gate_codes (event_id, expires_at);

-- +goose Down
DROP TABLE gate_codes;
DELETE FROM sessions WHERE user_id IN (SELECT id FROM users WHERE is_usher);
DELETE FROM staff_assignments WHERE usher_id IS NOT NULL;
ALTER TABLE staff_assignments DROP COLUMN usher_id, ADD CONSTRAINT staff_assignments_check CHECK ((phone IS NULL) <> (email IS NULL));
ALTER TABLE users DROP COLUMN is_usher;
