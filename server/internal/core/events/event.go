// Package events owns events, their status, their staff and the permission table.
package events

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// endDelay is how long an event stays live after its end time.
const endDelay = 6 * time.Hour

// Event is a celebration. Service methods return it with Status advanced to the current time.
type Event struct {
	ID     uuid.UUID
	HostID uuid.UUID
	// PreviousHostIDs are the users who have handed the event over.
	PreviousHostIDs []uuid.UUID `gorm:"column:previous_host_ids;serializer:json"`
	Title           string
	Type            api.EventType
	StartAt         time.Time
	EndAt           time.Time
	Venue           string
	// SubEvents is nil until a second one is added, so read it through ListSubEvents. StartAt and EndAt span it.
	SubEvents []SubEvent `gorm:"serializer:json"`
	// VisitorStartAt is the StartAt of NarrowForVisitor, or nil for an event with one sub-event.
	VisitorStartAt *time.Time
	// RemovedSubEvents describes the latest removed ones to the scans that refer to them.
	RemovedSubEvents []SubEvent `gorm:"serializer:json"`
	// SearchText is the title and venue, folded for search.
	SearchText        string
	Description       string
	InvitationMessage string
	Schedule          []api.ScheduleItem `gorm:"serializer:json"`
	// HostedBy is empty while the invitation shows the host's own name. FindHostName resolves it.
	HostedBy string
	// ReplyBy is the start, in Lagos, of the last day on which a guest can accept.
	ReplyBy *time.Time
	// LivestreamURL is only for accepted guests and those who edit the event.
	LivestreamURL string
	CoverImageID  *uuid.UUID
	// CoverWidth and CoverHeight repeat the image's, so that a list needs no join.
	CoverWidth      int
	CoverHeight     int
	CoverPattern    api.CoverPattern
	ThemeColor      api.ThemeColor
	Visibility      api.Visibility
	RequireApproval bool
	// HiddenTierIDs are the ticket tiers whose sub-events a visitor must not see.
	HiddenTierIDs []uuid.UUID `gorm:"column:hidden_tier_ids;serializer:json"`
	// RequireTicket applies only when the event has a ticket tier that is not hidden.
	RequireTicket bool
	Status        api.EventStatus
	// IsCancelledDraft marks an event that was cancelled before it was published.
	IsCancelledDraft bool
	// CancelledAt is nil unless the event is cancelled. It is also nil for a cancellation that predates the column.
	CancelledAt *time.Time
	// IsWalletClosed ends the gifting of an event that is over.
	IsWalletClosed bool
	// IsWalletFrozen is set by an operator, and blocks the event's payouts.
	IsWalletFrozen bool
	// IsTakenDown marks an event that an operator has removed. It is also cancelled or ended.
	IsTakenDown bool
	// Secret is the 32-byte HMAC key of the event's pass codes.
	Secret []byte
	// Revision increases with each edit and each change of status by a host.
	Revision  int
	CreatedAt time.Time

	// advancedAt is the time for which Status holds.
	advancedAt time.Time
	// whole is the event before Narrow, and otherwise nil.
	whole *Event
}

// IsCancelled reports a cancellation to code that describes it. Allows decides what it forbids.
func (e Event) IsCancelled() bool {
	return e.Status == api.EventStatusCancelled
}

// WasPublished reports whether anyone but the host and the staff may know of the event.
func (e Event) WasPublished() bool {
	return e.Allows(api.EventActionShowToGuests)
}

// IsPublic reports whether a user with no relation to the event may see it.
func (e Event) IsPublic() bool {
	return e.Visibility == api.VisibilityPublic && e.WasPublished()
}

// GetAutomaticEndTime returns when the event ends unless its host ends it earlier.
func (e Event) GetAutomaticEndTime() time.Time {
	return e.getWhole().EndAt.Add(endDelay)
}

// AdvanceStatus returns the event with the automatic transitions up to now applied.
// Reads apply it too, so a late sweep cannot leave an event open.
func (e Event) AdvanceStatus(now time.Time) Event {
	e.advancedAt = now
	isOpen := e.Status == api.EventStatusPublished || e.Status == api.EventStatusLive
	switch {
	case isOpen && !now.Before(e.GetAutomaticEndTime()):
		e.Status = api.EventStatusEnded
	case e.Status == api.EventStatusPublished && !now.Before(e.getWhole().StartAt):
		e.Status = api.EventStatusLive
	}
	return e
}
