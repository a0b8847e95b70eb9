package events

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
)

// IsPastReplyBy reports whether the reply-by day had ended in Lagos at the time of the last AdvanceStatus.
func (e Event) IsPastReplyBy() bool {
	return e.ReplyBy != nil && clock.TruncateToDay(e.advancedAt).After(*e.ReplyBy)
}

// FindReplyRestriction returns why a guest cannot newly accept, ask to attend or enlarge a party, or nil when they can.
// Declining needs only api.EventActionReply.
func (e Event) FindReplyRestriction() *api.Restriction {
	if e.Allows(api.EventActionReply) && e.IsPastReplyBy() {
		return &api.Restriction{Code: api.RestrictionCodeRepliesClosed, Reason: "Replies closed on " + clock.FormatShortDate(*e.ReplyBy)}
	}
	return e.FindRestriction(api.EventActionReply)
}

// AreRepliesOpen reports whether FindReplyRestriction finds none.
func (e Event) AreRepliesOpen() bool {
	return e.FindReplyRestriction() == nil
}

// CheckRepliesOpen returns the result of FindReplyRestriction as a conflict.
func (e Event) CheckRepliesOpen() error {
	if restriction := e.FindReplyRestriction(); restriction != nil {
		return apperror.Conflict(string(restriction.Code), restriction.Reason+".")
	}
	return nil
}

// resolveReplyBy returns the reply-by day of edited. input is nil when the request omits it.
func resolveReplyBy(previous, edited Event, input *string, now time.Time) (*time.Time, error) {
	today, startDay := clock.TruncateToDay(now), clock.TruncateToDay(edited.StartAt)
	if input == nil {
		return shiftReplyBy(previous, startDay, today), nil
	}
	if *input == "" {
		return nil, nil
	}
	day, err := time.ParseInLocation(time.DateOnly, *input, clock.WAT)
	isChanged := previous.ReplyBy == nil || !day.Equal(*previous.ReplyBy)
	switch {
	case err != nil:
		return nil, apperror.InvalidField("replyBy", "The reply-by date is not valid.")
	case day.After(edited.getLastReplyDay()):
		return nil, apperror.InvalidField("replyBy", "Choose a reply-by date on or before the day of the event.")
	case isChanged && day.Before(today):
		return nil, apperror.InvalidField("replyBy", "This reply-by date has passed. Choose today or later.")
	}
	return &day, nil
}

// getLastReplyDay returns the latest valid reply-by day: that of the last sub-event.
func (e Event) getLastReplyDay() time.Time {
	subEvents := e.ListSubEvents()
	return clock.TruncateToDay(subEvents[len(subEvents)-1].StartAt)
}

// shiftReplyBy moves the reply-by day as far as the start day. Open replies stay open until the end of today.
func shiftReplyBy(previous Event, startDay, today time.Time) *time.Time {
	if previous.ReplyBy == nil {
		return nil
	}
	day := previous.ReplyBy.Add(startDay.Sub(clock.TruncateToDay(previous.StartAt)))
	if day.Before(today) && !previous.IsPastReplyBy() {
		return &today
	}
	return &day
}
