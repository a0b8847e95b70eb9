package events

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/notify"
)

// NewDispatch returns the notify.Dispatch of a message about the event.
func (e Event) NewDispatch(kind notify.Kind) notify.Dispatch {
	return notify.Dispatch{Kind: kind, EventID: e.ID, HostID: e.HostID, PreviousHostIDs: e.PreviousHostIDs}
}

// SetInvitationMessage sets Event.InvitationMessage, and locks the event's row until tx ends if that changes it.
func SetInvitationMessage(tx *gorm.DB, eventID uuid.UUID, message string) error {
	err := tx.Model(&Event{ID: eventID}).Where("invitation_message <> ? AND NOT is_taken_down", message).Update("invitation_message", message).Error
	if err != nil {
		return fmt.Errorf("set invitation_message of event %s: %w", eventID, err)
	}
	return nil
}
