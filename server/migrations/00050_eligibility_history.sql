-- +goose Up
-- The last five values of the columns that decide a guest's checkpoints, for scans that are uploaded late. See guests.PastEligibility.
ALTER TABLE guests ADD COLUMN eligibility_history jsonb;

-- Each write sets last_admissible_at from the server's clock, if a gate would have admitted the guest until then.
-- +goose StatementBegin
CREATE FUNCTION record_eligibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.eligibility_history := jsonb_path_query_array(
        jsonb_build_array(jsonb_build_object(
            'groupName', OLD.group_name, 'ticketTierId', OLD.ticket_tier_id, 'subEventInvitations', OLD.sub_event_invitations,
            'subEventReplies', OLD.sub_event_replies, 'endedAt', NEW.last_admissible_at
        )) || coalesce(OLD.eligibility_history, '[]'),
        '$[0 to 4]');
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER record_eligibility BEFORE UPDATE OF group_name, ticket_tier_id, sub_event_invitations, sub_event_replies ON guests
FOR EACH ROW WHEN (
    NEW.removed_at IS NULL AND (OLD.group_name, OLD.ticket_tier_id, OLD.sub_event_invitations, OLD.sub_event_replies)
        IS DISTINCT FROM (NEW.group_name, NEW.ticket_tier_id, NEW.sub_event_invitations, NEW.sub_event_replies)
) EXECUTE FUNCTION record_eligibility();

-- +goose Down
DROP TRIGGER record_eligibility ON guests;
DROP FUNCTION record_eligibility;
ALTER TABLE guests DROP COLUMN eligibility_history;
