package events

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// IsHostDeletedSQL is a condition on a row of events. Only a deleted account has no contact.
const IsHostDeletedSQL = "EXISTS (SELECT FROM users WHERE users.id = events.host_id AND phone IS NULL AND email IS NULL)"

// WasPublishedSQL is Event.WasPublished as a condition on a row of events.
const WasPublishedSQL = "events.status <> 'draft' AND NOT events.is_cancelled_draft"

// isOpenSQL holds for a row of events that is published or live. Its parameter is the current time minus endDelay.
const isOpenSQL = "events.status IN ('published', 'live') AND events.end_at > ?"

// Service reads and changes events.
type Service struct {
	DB               *gorm.DB
	Clock            clock.Clock
	PublicURL        string
	Media            *media.Service
	Notify           *notify.Service
	FindGuestReplies GuestReplyFinder
	NarrowForUser    UserNarrower

	// CreateHooks and UpdateHooks run after the event is stored, in the same transaction.
	CreateHooks []Hook //exhaustruct:optional
	UpdateHooks []Hook //exhaustruct:optional
	// MoveHooks run after UpdateHooks when an edit of the event changes its start or its end.
	MoveHooks []MoveHook //exhaustruct:optional
	// SubEventHooks run in their place when a sub-event is added, edited or removed.
	SubEventHooks []MoveHook //exhaustruct:optional
	// EndHooks run when a person ends or cancels the event. They do not run when it ends by the clock.
	EndHooks []Hook //exhaustruct:optional
}

// Hook lets a package above this one react to a change of an event, in the transaction that makes it.
type Hook func(tx *gorm.DB, eventID uuid.UUID) error

// MoveHook is a Hook for times that follow the event's.
type MoveHook func(tx *gorm.DB, previous, moved Event) error

// GetEvent returns an event without checking the caller's rights. db may be a transaction.
// From then on, the request or job uses the event's share of the connection pool.
func (s *Service) GetEvent(db *gorm.DB, eventID uuid.UUID) (Event, error) {
	event, err := database.TakeRow[Event](selectEvent(db, eventID), "event")
	return event.AdvanceStatus(s.Clock.Now()), err
}

// selectEvent also attributes the request or job of db to the event.
func selectEvent(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	database.AttributeToEvent(db.Statement.Context, eventID)
	return db.Table("events").Where("id = ?", eventID)
}

// LockEvent is GetEvent with the row locked until tx ends.
func (s *Service) LockEvent(tx *gorm.DB, eventID uuid.UUID) (Event, error) {
	return s.GetEvent(tx.Clauses(database.ForUpdate), eventID)
}

// FilterOpen is a GORM scope that keeps the events that are published or live now.
func (s *Service) FilterOpen(query *gorm.DB) *gorm.DB {
	return query.Where(isOpenSQL, s.Clock.Now().Add(-endDelay))
}

// ToResponse converts event for a caller with the given role. It leaves out the livestream link, whatever the role.
func (s *Service) ToResponse(event Event, role api.Role) api.Event {
	event = event.AdvanceStatus(s.Clock.Now()).narrowForRole(role)
	response := api.Event{
		ID:                event.ID,
		HostID:            event.HostID,
		Title:             event.Title,
		Type:              event.Type,
		StartAt:           event.StartAt.UTC(),
		EndAt:             event.EndAt.UTC(),
		Venue:             event.Venue,
		Description:       event.Description,
		InvitationMessage: event.InvitationMessage,
		Schedule:          event.Schedule,
		HostedBy:          text.ToOptional(event.HostedBy),
		CoverImageID:      event.CoverImageID,
		CoverURL:          s.Media.BuildURL(event.CoverImageID),
		CoverPattern:      event.CoverPattern,
		ThemeColor:        event.ThemeColor,
		Visibility:        event.Visibility,
		RequireApproval:   event.RequireApproval,
		RequireTicket:     event.RequireTicket,
		Status:            event.Status,
		Currency:          "NGN",
		CreatedAt:         event.CreatedAt.UTC(),
		Role:              role,
		Permissions:       permissionsByRole[role],
		AllowedActions:    event.listAllowedActions(),
		Restriction:       restrictionsByPhase[event.getPhase()],
	}
	if event.ReplyBy != nil {
		response.ReplyBy = new(event.ReplyBy.In(clock.WAT).Format(time.DateOnly))
		if event.Allows(api.EventActionReply) {
			response.IsPastReplyBy = new(event.IsPastReplyBy())
		}
	}
	if event.HasSeveralSubEvents() {
		response.SubEvents = new(database.MapRows(event.SubEvents, SubEvent.toSummary))
	}
	if event.CoverImageID != nil {
		response.CoverWidth, response.CoverHeight = &event.CoverWidth, &event.CoverHeight
	}
	return response
}

// toDetailedResponse is ToResponse with the livestream link for a role that can edit it.
func (s *Service) toDetailedResponse(event Event, role api.Role) api.Event {
	response := s.ToResponse(event, role)
	if HasPermission(role, api.PermissionManageEvent) {
		response.LivestreamURL = text.ToOptional(event.LivestreamURL)
	}
	return response
}
