-- +goose Up
-- The running totals of numbered orders, which are never deleted. A group can have several rows, which a reader sums.
CREATE TABLE order_totals (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id     uuid    NOT NULL,
    status       text    NOT NULL,
    is_collected boolean NOT NULL,
    order_count  integer NOT NULL,
    total_kobo   bigint  NOT NULL,
    paid_kobo    bigint  NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX order_totals_event_id ON order_totals (event_id);

-- The running totals of the order_payments that staff recorded.
CREATE TABLE recorded_totals (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id       uuid   NOT NULL,
    method         text   NOT NULL,
    kept_kobo      bigint NOT NULL,
    hand_back_kobo bigint NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX recorded_totals_event_id ON recorded_totals (event_id);

-- Adds to a row that no other transaction has locked, or else inserts one, so it never waits. factor is 1 or -1.
-- +goose StatementBegin
CREATE FUNCTION add_order_to_totals(counted orders, factor integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE order_totals
    SET order_count = order_count + factor, total_kobo = total_kobo + factor * counted.total_kobo, paid_kobo = paid_kobo + factor * counted.paid_kobo
    WHERE id = (
        SELECT id FROM order_totals
        WHERE event_id = counted.event_id AND status = counted.status AND is_collected = (counted.collected_at IS NOT NULL)
        LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
        INSERT INTO order_totals (event_id, status, is_collected, order_count, total_kobo, paid_kobo)
        VALUES (counted.event_id, counted.status, counted.collected_at IS NOT NULL, factor, factor * counted.total_kobo, factor * counted.paid_kobo);
    END IF;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION update_order_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.number IS NOT NULL THEN
        PERFORM add_order_to_totals(OLD, -1);
    END IF;
    PERFORM add_order_to_totals(NEW, 1);
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- What refunds took of a recorded payment and staff have not handed back. It is 0 for a voided payment, and for the OLD of an INSERT.
CREATE FUNCTION compute_hand_back_kobo(payment order_payments) RETURNS bigint LANGUAGE sql IMMUTABLE
    RETURN coalesce(CASE WHEN (payment).voided_at IS NULL THEN (payment).amount_kobo - (payment).kept_kobo - (payment).handed_back_kobo END, 0);

-- +goose StatementBegin
CREATE FUNCTION update_recorded_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    order_event_id  uuid   := (SELECT event_id FROM orders WHERE id = NEW.order_id);
    kept_delta      bigint := NEW.kept_kobo - coalesce(OLD.kept_kobo, 0);
    hand_back_delta bigint := compute_hand_back_kobo(NEW) - compute_hand_back_kobo(OLD);
BEGIN
    UPDATE recorded_totals SET kept_kobo = kept_kobo + kept_delta, hand_back_kobo = hand_back_kobo + hand_back_delta
    WHERE id = (SELECT id FROM recorded_totals WHERE event_id = order_event_id AND method = NEW.method LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
        INSERT INTO recorded_totals (event_id, method, kept_kobo, hand_back_kobo) VALUES (order_event_id, NEW.method, kept_delta, hand_back_delta);
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- These are row triggers, because their conditions spare ticket and registry orders a function call.
-- No earlier release stored a numbered order or a recorded payment, so both tables start empty.
CREATE TRIGGER update_totals_on_insert AFTER INSERT ON orders FOR EACH ROW WHEN (NEW.number IS NOT NULL) EXECUTE FUNCTION update_order_totals();
CREATE TRIGGER update_totals_on_update AFTER UPDATE ON orders FOR EACH ROW
    WHEN (NEW.number IS NOT NULL AND (OLD.number, OLD.status, OLD.collected_at, OLD.total_kobo, OLD.paid_kobo)
                    IS DISTINCT FROM (NEW.number, NEW.status, NEW.collected_at, NEW.total_kobo, NEW.paid_kobo))
    EXECUTE FUNCTION update_order_totals();
CREATE TRIGGER update_totals AFTER INSERT OR UPDATE ON order_payments FOR EACH ROW WHEN (NEW.method <> 'online') EXECUTE FUNCTION update_recorded_totals();

-- +goose Down
DROP FUNCTION update_recorded_totals, compute_hand_back_kobo, update_order_totals, add_order_to_totals CASCADE;
DROP TABLE recorded_totals, order_totals;
