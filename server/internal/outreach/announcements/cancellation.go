package announcements

import (
	"time"

	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// cancellationGracePeriod is how long after the planned end a cancellation is still worth telling.
const cancellationGracePeriod = 24 * time.Hour

// AnnounceCancellation stops the upcoming messages of event, and tells every guest who might still come that it is cancelled.
// Accepted guests get today's SMS first.
func (s *Service) AnnounceCancellation(tx *gorm.DB, event events.Event) error {
	if err := s.stopUpcomingMessages(tx, event.ID); err != nil {
		return err
	}
	var audience []guests.Guest
	err := guests.SelectGuests(tx, event.ID).Where("rsvp IN ('invited', 'accepted', 'pending_request')").
		Order("rsvp = 'accepted' DESC, created_at").Find(&audience).Error
	if err != nil {
		return err
	}
	notice := "This event, planned for " + clock.FormatDateTime(event.StartAt) + ", has been cancelled."
	dispatch := event.NewDispatch(notify.KindCancellation)
	dispatch.StaleAt = new(event.EndAt.Add(cancellationGracePeriod))
	_, err = s.Notify.SendMessages(tx, dispatch, database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(s.Invitations.BuildUpdateContent(event, guest, "Cancelled", notice))
	})...)
	return err
}
