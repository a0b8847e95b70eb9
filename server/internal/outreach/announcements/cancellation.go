package announcements

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// AnnounceCancellation tells every guest who might still come that event is cancelled.
// Accepted guests get today's SMS first. A guest whose SMS is deferred gets an email meanwhile.
func (s *Service) AnnounceCancellation(tx *gorm.DB, event events.Event) error {
	var audience []guests.Guest
	err := guests.SelectGuests(tx, event.ID).Where("rsvp IN ('invited', 'accepted', 'pending_request')").
		Order("rsvp = 'accepted' DESC, created_at").Find(&audience).Error
	if err != nil {
		return err
	}

	smsNotice := s.newCancellationNotice(event)
	for _, guest := range audience {
		smsNotice.addRecipient(guest, api.MessageChannelSms)
	}
	deferredPhones, err := s.Notify.QueueHostMessages(tx, event.HostID, smsNotice.messages)
	if err != nil {
		return err
	}

	emailNotice := s.newCancellationNotice(event)
	for _, guest := range audience {
		if s.Invitations.CheckReachable(guest, api.MessageChannelSms) != nil || deferredPhones[*guest.Phone] {
			emailNotice.addRecipient(guest, api.MessageChannelEmail)
		}
	}
	return emailNotice.queueMessages(tx, audience)
}

func (s *Service) newCancellationNotice(event events.Event) *broadcast {
	return s.newBroadcast(event, "cancellation", "Cancelled",
		"This event, planned for "+clock.FormatDateTime(event.StartAt)+", has been cancelled.")
}
