// Package events owns events, their status, their staff and the permission table.
package events

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// endDelay is how long an event stays live after its end time.
const endDelay = 6 * time.Hour

// Event is a celebration. Service methods return it with Status advanced to the current time.
type Event struct {
	ID      uuid.UUID
	HostID  uuid.UUID
	Title   string
	Type    api.EventType
	StartAt time.Time
	EndAt   time.Time
	Venue   string
	// SearchText is the title and venue, folded for search.
	SearchText        string
	Description       string
	InvitationMessage string
	Schedule          []api.ScheduleItem `gorm:"serializer:json"`
	CoverImageID      *uuid.UUID
	CoverPattern      api.CoverPattern
	ThemeColor        api.ThemeColor
	Visibility        api.Visibility
	RequireApproval   bool
	// RequireTicket applies only when the event has ticket tiers.
	RequireTicket bool
	Status        api.EventStatus
	// IsCancelledDraft marks an event that was cancelled before it was published.
	IsCancelledDraft bool
	// Secret is the 32-byte HMAC key of the event's pass codes.
	Secret    []byte
	CreatedAt time.Time
}

// IsOpen reports whether the event is published or live.
func (e Event) IsOpen() bool {
	return e.Status == api.EventStatusPublished || e.Status == api.EventStatusLive
}

// IsOver reports whether the event has ended or was cancelled.
func (e Event) IsOver() bool {
	return e.Status == api.EventStatusEnded || e.Status == api.EventStatusCancelled
}

// WasPublished reports whether anyone but the host and the staff may know of the event.
func (e Event) WasPublished() bool {
	return e.Status != api.EventStatusDraft && !e.IsCancelledDraft
}

// IsPublic reports whether a user with no relation to the event may see it.
func (e Event) IsPublic() bool {
	return e.Visibility == api.VisibilityPublic && e.WasPublished()
}

// AdvanceStatus returns the event with the automatic transitions up to now applied.
// Reads apply it too, so a late sweep cannot leave an event open.
func (e Event) AdvanceStatus(now time.Time) Event {
	switch {
	case e.IsOpen() && !now.Before(e.EndAt.Add(endDelay)):
		e.Status = api.EventStatusEnded
	case e.Status == api.EventStatusPublished && !now.Before(e.StartAt):
		e.Status = api.EventStatusLive
	}
	return e
}

// CheckOpen returns an error with the reason unless the event is published or live.
func (e Event) CheckOpen() error {
	switch e.Status {
	case api.EventStatusDraft:
		return apperror.Conflict("event_draft", "Publish your event first. Guests can’t open a draft.")
	case api.EventStatusCancelled:
		return apperror.Conflict("event_cancelled", "This event was cancelled.")
	case api.EventStatusEnded:
		return apperror.Conflict("event_ended", "This event has ended.")
	default:
		return nil
	}
}
