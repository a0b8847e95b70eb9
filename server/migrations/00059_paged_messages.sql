-- +goose Up
-- sort_name is the search_name of a batched message's guest, so that one index serves a page of recipients.
ALTER TABLE messages ADD COLUMN sort_name text;

-- +goose StatementBegin
CREATE FUNCTION set_message_sort_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.sort_name := (SELECT search_name FROM guests WHERE id = NEW.guest_id);
    RETURN NEW;
END $$;
-- +goose StatementEnd
CREATE TRIGGER set_sort_name BEFORE INSERT ON messages FOR EACH ROW
    WHEN (NEW.guest_id IS NOT NULL AND NEW.batch_id IS NOT NULL) EXECUTE FUNCTION set_message_sort_name();

-- +goose StatementBegin
CREATE FUNCTION update_message_sort_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE messages SET sort_name = NEW.search_name WHERE guest_id = NEW.id AND batch_id IS NOT NULL;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER update_message_sort_names AFTER UPDATE OF search_name ON guests FOR EACH ROW
    WHEN (OLD.search_name <> NEW.search_name) EXECUTE FUNCTION update_message_sort_names();

UPDATE messages SET sort_name = guests.search_name FROM guests WHERE guests.id = guest_id AND batch_id IS NOT NULL;
CREATE INDEX messages_by_name ON messages (event_id, batch_id, sort_name, guest_id) WHERE sort_name IS NOT NULL;
CREATE INDEX messages_by_status ON messages (event_id, batch_id, status, sort_name, guest_id) WHERE sort_name IS NOT NULL;

CREATE INDEX whatsapp_queue_entries_by_status ON whatsapp_queue_entries (queue_id, status, sort_index, id);
CREATE INDEX whatsapp_queue_entries_handled ON whatsapp_queue_entries (queue_id, handled_by, handled_at, sort_index) WHERE handled_by IS NOT NULL;

-- +goose Down
DROP INDEX whatsapp_queue_entries_by_status, whatsapp_queue_entries_handled;
DROP FUNCTION set_message_sort_name, update_message_sort_names CASCADE;
ALTER TABLE messages DROP COLUMN sort_name;
