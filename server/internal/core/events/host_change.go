package events

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

// CheckHost refuses a request that was authorized for hostID before a handover committed.
func (e Event) CheckHost(hostID uuid.UUID) error {
	if e.HostID != hostID {
		return apperror.Forbidden("This event has been handed over, so only its new host can do this.")
	}
	return nil
}

// ChangeHost makes newHost the host of event and previousHost a co-host, even past maxStaffCount. The caller holds LockEvent.
func (s *Service) ChangeHost(tx *gorm.DB, event Event, previousHost, newHost auth.User) (Event, error) {
	now := s.Clock.Now()
	// A host has an assignment too, if they verified its contact after it was made.
	for _, user := range []auth.User{previousHost, newHost} {
		if err := selectAssignments(tx, user.Phone, user.Email).Where("event_id = ?", event.ID).Update("removed_at", now).Error; err != nil {
			return Event{}, fmt.Errorf("remove assignments of user %s: %w", user.ID, err)
		}
	}
	coHost := StaffAssignment{
		ID: uuid.New(), EventID: event.ID, Phone: previousHost.Phone, Role: api.StaffRoleCoHost, HasOpenedEvent: true, CreatedAt: now,
	}
	if coHost.Phone == nil {
		coHost.Email = previousHost.Email
	}
	if err := tx.Create(&coHost).Error; err != nil {
		return Event{}, fmt.Errorf("make user %s a co-host: %w", previousHost.ID, err)
	}

	event.HostID = newHost.ID
	if !slices.Contains(event.PreviousHostIDs, previousHost.ID) {
		event.PreviousHostIDs = append(event.PreviousHostIDs, previousHost.ID)
	}
	err := tx.Select("host_id", "previous_host_ids").Updates(&event).Error
	return event, err
}
