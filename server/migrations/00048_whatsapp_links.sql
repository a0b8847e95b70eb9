-- +goose Up
ALTER TABLE guests ADD COLUMN is_link_on_whatsapp boolean NOT NULL DEFAULT false;
UPDATE guests SET is_link_on_whatsapp = true WHERE invite_channel = 'whatsapp' AND phone IS NOT NULL;

-- +goose Down
ALTER TABLE guests DROP COLUMN is_link_on_whatsapp;
