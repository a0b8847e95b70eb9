package deliveries

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

// RefreshMessage implements notify.MessageRefresher. An invitation follows the edits of its event.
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
	if message.Kind == notify.KindInvitation && isForGuest {
		message = s.Invitations.RefreshInvitation(message, event, guest)
	}
	return message, describeStaleness(message, event, guest, s.Clock.Now()), nil
}

// ExpireMessagesWithPreviousStart is an events.MoveHook for the unsent reminders, whose text names the start time.
func (s *Service) ExpireMessagesWithPreviousStart(tx *gorm.DB, previous, moved events.Event) error {
	if moved.StartAt.Equal(previous.StartAt) {
		return nil
	}
	return s.Notify.ExpireMessages(tx, moved.ID, notify.KindReminder)
}

// ExpireMessagesOfMovedSubEvents is ExpireMessagesWithPreviousStart for the guests of a moved or removed sub-event.
func (s *Service) ExpireMessagesOfMovedSubEvents(tx *gorm.DB, previous, edited events.Event) error {
	for _, before := range previous.ListSubEvents() {
		if after, isKept := edited.FindSubEvent(before.ID); isKept && after.StartAt.Equal(before.StartAt) {
			continue
		}
		var guestIDs []uuid.UUID
		if err := guests.SelectGuests(tx, edited.ID).Where(guests.BuildIsInvitedSQL(before)).Pluck("id", &guestIDs).Error; err != nil {
			return fmt.Errorf("list guests of sub-event %s: %w", before.ID, err)
		}
		if err := s.Notify.ExpireGuestMessages(tx, edited.ID, guestIDs, notify.KindReminder); err != nil {
			return err
		}
	}
	return nil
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
