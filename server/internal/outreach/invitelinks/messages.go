package invitelinks

import (
	"errors"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

// sendPersonalLink sends the link that leads to a pass or a ticket. A request is sent it with its approval.
func (s *Service) sendPersonalLink(tx *gorm.DB, event events.Event, guest guests.Guest, clientAddress string) error {
	if guest.Rsvp != api.RsvpAccepted && guest.Rsvp != api.RsvpInvited {
		return nil
	}
	dispatch := event.NewDispatch(notify.KindPass)
	if guest.Phone != nil {
		err := s.reserveSMS(tx, event, clientAddress)
		if errors.Is(err, errSMSLimit) {
			dispatch.Route = notify.RouteEmail
		} else if err != nil {
			return err
		}
	}
	_, err := s.Notify.SendMessages(tx, dispatch, guest.ToRecipient(s.Guests.BuildPassContent(event, guest)))
	return err
}
