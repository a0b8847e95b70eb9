package invitations

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/apperror"
	"ariya/internal/clock"
	"ariya/internal/events"
	"ariya/internal/guests"
)

// AnnounceCancellation tells every guest who might still come that event is cancelled.
// The SMS limit never fails it: accepted guests get the SMS that remain, and the others an email.
func (s *Service) AnnounceCancellation(tx *gorm.DB, event events.Event) error {
	var audience []guests.Guest
	err := guests.SelectGuests(tx, event.ID).Where("rsvp IN ('invited', 'accepted', 'pending_request')").
		Order("rsvp = 'accepted' DESC, created_at").Find(&audience).Error
	if err != nil {
		return err
	}
	reservedPhones, err := s.reserveAvailableSMS(tx, event, audience)
	if err != nil {
		return err
	}

	notice := s.newBroadcast(event, "cancellation", "Cancelled",
		"This event, planned for "+clock.FormatDateTime(event.StartAt)+", has been cancelled.")
	for _, guest := range audience {
		if guest.Phone != nil && reservedPhones[*guest.Phone] {
			notice.addRecipient(guest, api.MessageChannelSms)
		} else {
			notice.addRecipient(guest, api.MessageChannelEmail)
		}
	}
	return notice.queueMessages(tx, audience)
}

// reserveAvailableSMS reserves an SMS for each phone number of audience, in order, until a limit is reached.
func (s *Service) reserveAvailableSMS(tx *gorm.DB, event events.Event, audience []guests.Guest) (map[string]bool, error) {
	reservedPhones := map[string]bool{}
	for _, guest := range audience {
		if s.checkReachable(guest, api.MessageChannelSms) != nil || reservedPhones[*guest.Phone] {
			continue
		}
		err := s.notify.ReserveHostSMS(tx, event.HostID, 1)
		if apperror.HasKind(err, apperror.KindRateLimited) {
			break
		}
		if err != nil {
			return nil, err
		}
		reservedPhones[*guest.Phone] = true
	}
	return reservedPhones, nil
}
