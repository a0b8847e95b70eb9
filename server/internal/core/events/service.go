package events

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
	"ariya/internal/platform/infra"
)

// IsHostDeletedSQL is a condition on a row of events. Only a deleted account has no contact.
const IsHostDeletedSQL = "EXISTS (SELECT FROM users WHERE users.id = events.host_id AND phone IS NULL AND email IS NULL)"

// Service reads and changes events.
type Service struct {
	*infra.Resources
	media          *media.Service
	notify         *notify.Service
	updateHandlers []UpdateHandler
}

// UpdateHandler runs in the transaction that edits an event, after the edit is stored.
type UpdateHandler func(tx *gorm.DB, eventID uuid.UUID) error

// NewService creates the service and registers its status sweep.
func NewService(resources *infra.Resources, mediaService *media.Service, notifyService *notify.Service) *Service {
	service := &Service{Resources: resources, media: mediaService, notify: notifyService}
	resources.Jobs.RegisterSweep("events:advance-status", service.advanceStatuses)
	return service
}

// RegisterUpdateHandler adds handle to every UpdateEvent. Call it while the services are being created.
func (s *Service) RegisterUpdateHandler(handle UpdateHandler) {
	s.updateHandlers = append(s.updateHandlers, handle)
}

// GetEvent returns an event without checking the caller's rights. db may be a transaction.
func (s *Service) GetEvent(db *gorm.DB, eventID uuid.UUID) (Event, error) {
	event, err := database.TakeRow[Event](db.Where("id = ?", eventID), "event")
	return event.AdvanceStatus(s.Clock.Now()), err
}

// LockEvent is GetEvent with the row locked until tx ends.
func (s *Service) LockEvent(tx *gorm.DB, eventID uuid.UUID) (Event, error) {
	return s.GetEvent(tx.Clauses(database.ForUpdate), eventID)
}

// FilterOpen is a GORM scope that keeps the events that are published or live now.
func (s *Service) FilterOpen(query *gorm.DB) *gorm.DB {
	return query.Where("events.status IN ('published', 'live') AND events.end_at > ?", s.Clock.Now().Add(-endDelay))
}

// ExcludeBlockedHosts returns a GORM scope that drops the events whose host userID has blocked.
func ExcludeBlockedHosts(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("events.host_id NOT IN (SELECT host_id FROM host_blocks WHERE user_id = ?)", userID)
	}
}

// ToResponse converts event for a caller with the given role.
func (s *Service) ToResponse(event Event, role api.Role) api.Event {
	return api.Event{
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
		CoverImageID:      event.CoverImageID,
		CoverURL:          s.media.BuildURL(event.CoverImageID),
		CoverPattern:      event.CoverPattern,
		ThemeColor:        event.ThemeColor,
		Visibility:        event.Visibility,
		RequireApproval:   event.RequireApproval,
		RequireTicket:     event.RequireTicket,
		Status:            event.AdvanceStatus(s.Clock.Now()).Status,
		Currency:          "NGN",
		CreatedAt:         event.CreatedAt.UTC(),
		Role:              role,
		Permissions:       permissionsByRole[role],
	}
}
