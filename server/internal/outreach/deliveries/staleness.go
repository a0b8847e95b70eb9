package deliveries

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

// RefreshMessage implements notify.MessageRefresher. An invitation or a reminder follows the edits of its event.
func (s *Service) RefreshMessage(db *gorm.DB, message notify.Message) (current notify.Message, staleCause string, err error) {
	var guest guests.Guest
	if err := db.Where("id = ?", message.GuestID).Take(&guest).Error; err != nil {
		return message, "", fmt.Errorf("read guest %s: %w", message.GuestID, err)
	}
	event, err := s.Events.GetEvent(db, guest.EventID)
	if err != nil {
		return message, "", err
	}
	// A contact that was corrected after the message was claimed must not get the new link.
	isForGuest := message.Channel == notify.ChannelPush || slices.Contains([]string{guest.GetDetails().Phone, guest.GetDetails().Email}, message.Recipient)
	staleCause = describeStaleness(message, event, guest, s.Clock.Now())
	switch {
	case staleCause != "" || !isForGuest:
		return message, staleCause, nil
	case message.Kind == notify.KindInvitation:
		return s.Invitations.RefreshInvitation(message, event, guest), "", nil
	case message.Kind == notify.KindReminder:
		refreshed, isCurrent, err := s.Announcements.RefreshReminder(db, message, event, guest)
		if !isCurrent {
			staleCause = notify.CauseExpired
		}
		return refreshed, staleCause, err
	default:
		return message, "", nil
	}
}

// describeStaleness returns why message would now mislead guest, or the empty string. The first matching case wins.
func describeStaleness(message notify.Message, event events.Event, guest guests.Guest, now time.Time) string {
	isSinceQueued := func(timestamp *time.Time) bool { return timestamp != nil && timestamp.After(message.CreatedAt) }
	switch {
	case message.HasExpired(now):
		return notify.CauseExpired
	case guest.RemovedAt != nil, guest.Rsvp == api.RsvpRejected:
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
