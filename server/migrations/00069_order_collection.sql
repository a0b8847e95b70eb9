-- +goose Up
-- An event's first shop order adds this checkpoint. It belongs to no sub-event.
ALTER TABLE checkpoints DROP CONSTRAINT checkpoints_kind_check,
    ADD CONSTRAINT checkpoints_kind_check CHECK (kind IN ('per_person', 'per_party', 're_entry', 'order_collection'));

-- A scan names a guest or an order. The stored rows satisfy the narrower constraints that these replace.
ALTER TABLE scans ADD COLUMN order_id uuid REFERENCES orders,
    DROP CONSTRAINT scans_check, DROP CONSTRAINT scans_status_check,
    ADD CONSTRAINT scans_check CHECK (num_nonnulls(guest_id, order_id) = (status <> 'invalid')::integer) NOT VALID,
    ADD CONSTRAINT scans_status_check CHECK (
        status IN ('checked_in', 'duplicate', 'revoked', 'not_eligible', 'invalid', 'owing', 'partly_refunded')) NOT VALID;
CREATE INDEX scans_order_id ON scans (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX scans_of_flagged_orders ON scans (event_id) WHERE order_id IS NOT NULL AND status <> 'checked_in';

-- An order is not flagged while all of its unvoided scans are among dismissed_scan_ids.
ALTER TABLE shop_orders ADD COLUMN code_version integer NOT NULL DEFAULT 1, ADD COLUMN dismissed_scan_ids uuid[] NOT NULL DEFAULT '{}';
ALTER TABLE staff_assignments ADD COLUMN is_order_usher boolean NOT NULL DEFAULT false;

CREATE INDEX orders_numbered_by_phone ON orders (event_id, buyer_phone) WHERE number IS NOT NULL;

-- The position of each placed shop order in the scanners' download.
CREATE TABLE order_versions (
    order_id uuid PRIMARY KEY REFERENCES orders,
    event_id uuid   NOT NULL,
    version  bigint NOT NULL,
    UNIQUE (event_id, version)
);

-- The lock is held until the commit ends, so an event's versions become visible in order and a download misses none.
-- +goose StatementBegin
CREATE FUNCTION renew_order_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended('order-versions:' || NEW.event_id, 0));
    INSERT INTO order_versions (order_id, event_id, version)
    SELECT NEW.id, NEW.event_id, coalesce(max(version), 0) + 1 FROM order_versions WHERE event_id = NEW.event_id
    ON CONFLICT (order_id) DO UPDATE SET version = excluded.version;
    RETURN NULL;
END $$;
-- +goose StatementEnd
-- It is deferred, so its lock is the last that a transaction takes.
CREATE CONSTRAINT TRIGGER renew_order_version AFTER INSERT OR UPDATE ON orders DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW WHEN (NEW.number IS NOT NULL) EXECUTE FUNCTION renew_order_version();
CREATE TRIGGER announce_collection AFTER UPDATE ON orders FOR EACH ROW WHEN (NEW.number IS NOT NULL) EXECUTE FUNCTION announce_change('collection');

INSERT INTO order_versions (order_id, event_id, version) SELECT id, event_id, number FROM orders WHERE number IS NOT NULL;

-- +goose Down
DROP TRIGGER announce_collection ON orders;
DROP TRIGGER renew_order_version ON orders;
DROP FUNCTION renew_order_version;
DROP TABLE order_versions;
DROP INDEX orders_numbered_by_phone;
ALTER TABLE staff_assignments DROP COLUMN is_order_usher;
ALTER TABLE shop_orders DROP COLUMN code_version, DROP COLUMN dismissed_scan_ids;
DELETE FROM scans WHERE order_id IS NOT NULL;
ALTER TABLE scans DROP CONSTRAINT scans_check, DROP CONSTRAINT scans_status_check, DROP COLUMN order_id,
    ADD CONSTRAINT scans_check CHECK ((guest_id IS NULL) = (status = 'invalid')),
    ADD CONSTRAINT scans_status_check CHECK (status IN ('checked_in', 'duplicate', 'revoked', 'not_eligible', 'invalid'));
DELETE FROM checkpoints WHERE kind = 'order_collection';
ALTER TABLE checkpoints DROP CONSTRAINT checkpoints_kind_check,
    ADD CONSTRAINT checkpoints_kind_check CHECK (kind IN ('per_person', 'per_party', 're_entry'));
