-- +goose Up
-- The days for which a reminder has gone out, by sub-event id. The original sub-event has its event's id.
ALTER TABLE reminders ADD COLUMN reminded_days jsonb NOT NULL DEFAULT '{}';
UPDATE reminders SET reminded_days = jsonb_build_object(event_id, subject_day) WHERE sent_at IS NOT NULL;
ALTER TABLE reminders DROP COLUMN subject_day;

-- +goose Down
ALTER TABLE reminders ADD COLUMN subject_day timestamptz;
UPDATE reminders SET subject_day = (reminded_days ->> event_id::text)::timestamptz;
ALTER TABLE reminders DROP COLUMN reminded_days;
