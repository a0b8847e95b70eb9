package subevents

import (
	"slices"
	"time"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const minYear, maxYear = 2000, 2100

// applyInput returns previous with the fields that input sets, or the refusal of the first invalid one.
func applyInput(previous events.SubEvent, input api.SubEventInput, now time.Time) (events.SubEvent, error) {
	subEvent := previous
	subEvent.Title = text.CleanLine(optional.GetOr(input.Title, previous.Title))
	subEvent.Venue = text.CleanLine(optional.GetOr(input.Venue, previous.Venue))
	// The event's own start and end, which must equal these, are stored in microseconds.
	subEvent.StartAt = optional.GetOr(input.StartAt, previous.StartAt).UTC().Truncate(time.Microsecond)
	subEvent.EndAt = optional.GetOr(input.EndAt, previous.EndAt).UTC().Truncate(time.Microsecond)
	subEvent.Audience = previous.ApplyChanges(events.AudienceChanges{IsForEveryone: input.IsForEveryone, GroupNames: input.GroupNames, TierIDs: input.TierIds})
	if isStored := !previous.StartAt.IsZero(); isStored {
		subEvent.Audience = subEvent.RecordReplacement(previous.Audience, now)
	}
	return subEvent, validateSubEvent(previous, subEvent, now)
}

func validateSubEvent(previous, subEvent events.SubEvent, now time.Time) error {
	switch {
	case subEvent.Title == "":
		return apperror.InvalidField("title", "Give this session a name.")
	case subEvent.StartAt.Year() < minYear:
		return apperror.InvalidField("startAt", "Choose when the session starts.")
	case !subEvent.EndAt.After(subEvent.StartAt):
		return apperror.InvalidField("endAt", "The session must end after it starts.")
	case subEvent.EndAt.Year() > maxYear:
		return apperror.InvalidField("endAt", "Choose a nearer date.")
	case !subEvent.EndAt.Equal(previous.EndAt) && !subEvent.EndAt.After(now):
		return apperror.InvalidField("endAt", "This session would end on "+clock.FormatLongDateTime(subEvent.EndAt)+", which has passed. Choose a later date.")
	case slices.Contains(subEvent.GroupNames, ""):
		return apperror.InvalidField("groupNames", "Enter each group’s name.")
	default:
		return nil
	}
}
