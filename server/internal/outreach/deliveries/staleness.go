package deliveries

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

// FindStaleCause implements notify.StaleCauseFinder.
func (s *Service) FindStaleCause(db *gorm.DB, message notify.Message) (string, error) {
	var guest guests.Guest
	if err := db.Where("id = ?", message.GuestID).Take(&guest).Error; err != nil {
		return "", fmt.Errorf("read guest %s: %w", message.GuestID, err)
	}
	event, err := s.Events.GetEvent(db, guest.EventID)
	if err != nil {
		return "", err
	}
	return describeStaleness(message, event, guest, s.Clock.Now()), nil
}

// ExpireMessagesWithPreviousStart is an events.MoveHook for the unsent messages that ask a guest to come at the start time.
func (s *Service) ExpireMessagesWithPreviousStart(tx *gorm.DB, previous, moved events.Event) error {
	if moved.StartAt.Equal(previous.StartAt) {
		return nil
	}
	return s.Notify.ExpireMessages(tx, moved.ID, notify.KindInvitation, notify.KindReminder)
}

// describeStaleness returns why message would now mislead guest, or the empty string. The first matching case wins.
func describeStaleness(message notify.Message, event events.Event, guest guests.Guest, now time.Time) string {
	isSinceQueued := func(timestamp *time.Time) bool { return timestamp != nil && timestamp.After(message.CreatedAt) }
	switch {
	case message.HasExpired(now):
		return notify.CauseExpired
	case guest.RemovedAt != nil:
		return "This guest is no longer on your list."
	case message.Kind == notify.KindCancellation, message.Kind == notify.KindAnnouncement && !isSinceQueued(event.CancelledAt):
		return ""
	case event.IsCancelled():
		return "The event was cancelled before it could be sent."
	case !event.Allows(api.EventActionInvite):
		return "The event was over before it could be sent."
	case message.Kind != notify.KindAnnouncement && guest.Rsvp == api.RsvpDeclined && isSinceQueued(guest.RepliedAt):
		return "This guest declined before it could be sent."
	default:
		return ""
	}
}
