-- +goose Up
-- NULL follows the event's type.
ALTER TABLE spray_configs ADD COLUMN gift_style text CHECK (gift_style IN ('festive', 'calm'));

-- +goose Down
ALTER TABLE spray_configs DROP COLUMN gift_style;
