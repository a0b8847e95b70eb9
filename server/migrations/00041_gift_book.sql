-- +goose Up
-- The SQL counterpart of text.FoldForSearch: lower case, without marks or hooks.
CREATE FUNCTION fold_for_search(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(translate(regexp_replace(normalize(name, NFKD), '[\u0300-\u036f]', '', 'g'), 'ɓɗƙƴƁƊƘƳ’', 'bdkybdky'''));

-- A recorded gift has no payment, and statuses of its own, so nothing that counts succeeded gifts sees it.
-- Its succeeded_at is the time of recording.
ALTER TABLE gifts
    ALTER COLUMN payment_id DROP NOT NULL,
    ADD COLUMN guest_id         uuid REFERENCES guests ON UPDATE CASCADE ON DELETE SET NULL,
    ADD COLUMN pledge_id        uuid,
    ADD COLUMN thanked_at       timestamptz,
    ADD COLUMN item_description text    NOT NULL DEFAULT '',
    ADD COLUMN item_quantity    integer NOT NULL DEFAULT 0,
    ADD COLUMN note             text    NOT NULL DEFAULT '',
    ADD COLUMN recorded_by      uuid REFERENCES users,
    ADD COLUMN voided_by        uuid REFERENCES users,
    ADD COLUMN voided_at        timestamptz,
    ADD COLUMN void_reason      text    NOT NULL DEFAULT '',
    -- Generated, so a name that is erased or hidden cannot stay searchable.
    ADD COLUMN search_name      text GENERATED ALWAYS AS (fold_for_search(display_name)) STORED,
    DROP CONSTRAINT gifts_kind_check,
    DROP CONSTRAINT gifts_method_check,
    DROP CONSTRAINT gifts_status_check,
    DROP CONSTRAINT gifts_amount_kobo_check,
    DROP CONSTRAINT gifts_check2,
    ADD CONSTRAINT gifts_paid_check CHECK (payment_id IS NULL OR (
        kind IN ('spray', 'contribution', 'registry') AND method IN ('checkout', 'bank_transfer')
        AND status IN ('pending', 'succeeded', 'refunded') AND (leaderboard_key IS NULL) = (display_name IS NULL))),
    ADD CONSTRAINT gifts_recorded_check CHECK (payment_id IS NOT NULL OR (
        kind IN ('spray', 'contribution', 'general') AND method IN ('cash', 'transfer', 'cheque', 'item')
        AND status IN ('recorded', 'voided') AND leaderboard_key IS NULL AND recorded_by IS NOT NULL AND succeeded_at IS NOT NULL)),
    ADD CONSTRAINT gifts_amount_check CHECK (
        CASE method WHEN 'item' THEN amount_kobo = 0 AND item_quantity > 0 ELSE amount_kobo > 0 AND item_quantity = 0 END),
    ADD CONSTRAINT gifts_void_check CHECK ((status = 'voided') = (voided_by IS NOT NULL AND voided_at IS NOT NULL)),
    ADD CONSTRAINT gifts_anonymous_check CHECK (display_name IS NOT NULL OR guest_id IS NULL);

DROP INDEX gifts_without_sprays;
CREATE INDEX gifts_listed ON gifts (event_id, succeeded_at, id) WHERE succeeded_at IS NOT NULL;
CREATE INDEX gifts_recorded ON gifts (event_id, succeeded_at, id) WHERE payment_id IS NULL;
CREATE INDEX gifts_by_amount ON gifts (event_id, amount_kobo) WHERE succeeded_at IS NOT NULL;
-- Every search reads the whole pending list, so it is limited to 64 kB.
CREATE INDEX gifts_search ON gifts USING gin (search_name gin_trgm_ops) WITH (gin_pending_list_limit = 64)
    WHERE succeeded_at IS NOT NULL;
CREATE INDEX gifts_guest_id ON gifts (guest_id) WHERE guest_id IS NOT NULL;
CREATE INDEX gifts_pledge_id ON gifts (pledge_id) WHERE pledge_id IS NOT NULL;

-- +goose Down
DELETE FROM gifts WHERE payment_id IS NULL;
DROP INDEX gifts_listed, gifts_recorded, gifts_by_amount;
CREATE INDEX gifts_without_sprays ON gifts (event_id, succeeded_at, id) WHERE status = 'succeeded' AND kind <> 'spray';
ALTER TABLE gifts
    ALTER COLUMN payment_id SET NOT NULL,
    DROP CONSTRAINT gifts_paid_check,
    DROP CONSTRAINT gifts_recorded_check,
    DROP COLUMN guest_id, DROP COLUMN pledge_id, DROP COLUMN thanked_at, DROP COLUMN item_description, DROP COLUMN item_quantity,
    DROP COLUMN note, DROP COLUMN recorded_by, DROP COLUMN voided_by, DROP COLUMN voided_at, DROP COLUMN void_reason,
    DROP COLUMN search_name,
    ADD CONSTRAINT gifts_kind_check CHECK (kind IN ('spray', 'contribution', 'registry')),
    ADD CONSTRAINT gifts_method_check CHECK (method IN ('checkout', 'bank_transfer')),
    ADD CONSTRAINT gifts_status_check CHECK (status IN ('pending', 'succeeded', 'refunded')),
    ADD CONSTRAINT gifts_amount_kobo_check CHECK (amount_kobo > 0),
    ADD CONSTRAINT gifts_check2 CHECK ((leaderboard_key IS NULL) = (display_name IS NULL));
DROP FUNCTION fold_for_search;
