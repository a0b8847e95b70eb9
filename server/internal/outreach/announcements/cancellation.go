package announcements

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
)

// cancellationGracePeriod is how long after the planned end a cancellation is still worth telling.
const cancellationGracePeriod = 24 * time.Hour

// SelectPossibleAttendees selects the guests of eventID who have neither declined nor been rejected.
func SelectPossibleAttendees(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return guests.SelectGuests(db, eventID).Where("rsvp IN ('invited', 'accepted', 'pending_request')")
}

// SelectCancellationAudience selects the possible attendees who may know of the event. A missed notice costs a journey,
// so a printed card counts, and so does a message that failed or whose link was replaced.
func SelectCancellationAudience(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return SelectPossibleAttendees(db, eventID).Where("("+wasInvitedSQL+`
		OR EXISTS (SELECT FROM messages WHERE messages.guest_id = guests.id)
		OR to_jsonb(guests.id) IN (SELECT jsonb_path_query(guest_ids, '$[*]') FROM card_batches WHERE card_batches.event_id = ?))`, eventID)
}

// AnnounceCancellation stops the upcoming messages of event, and tells SelectCancellationAudience that it is cancelled.
// Accepted guests get today's SMS first.
func (s *Service) AnnounceCancellation(tx *gorm.DB, event events.Event) error {
	if err := s.stopUpcomingMessages(tx, event.ID); err != nil {
		return err
	}
	var audience []guests.Guest
	err := SelectCancellationAudience(tx, event.ID).Order("rsvp = 'accepted' DESC, created_at").Find(&audience).Error
	if err != nil {
		return err
	}
	dispatch := event.NewDispatch(notify.KindCancellation)
	dispatch.StaleAt = new(event.EndAt.Add(cancellationGracePeriod))
	_, err = s.Notify.SendMessages(tx, dispatch, database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		notice := "This event, planned for " + guests.NarrowEvent(event, guest).GetDates().Format() + ", has been cancelled."
		return guest.ToRecipient(s.Invitations.BuildUpdateContent(event, guest, "Cancelled", notice))
	})...)
	return err
}
