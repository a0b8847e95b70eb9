package payouts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

func (s *Service) notifyHost(tx *gorm.DB, eventID uuid.UUID, message notify.Message) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	return s.notifyUser(tx, event.HostID, addEventHeading(event, message))
}

func (s *Service) notifyCoHosts(tx *gorm.DB, eventID uuid.UUID, message notify.Message) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	coHosts, err := events.ListCoHosts(tx, eventID)
	if err != nil {
		return err
	}
	for _, coHost := range coHosts {
		if err := s.notifyCoHost(tx, event.HostID, coHost, addEventHeading(event, message)); err != nil {
			return err
		}
	}
	return nil
}

// notifyCoHost counts an SMS to a number that nobody has verified against the daily limit of hostID.
func (s *Service) notifyCoHost(tx *gorm.DB, hostID uuid.UUID, coHost events.StaffAssignment, message notify.Message) error {
	if coHost.UserID != nil {
		return s.notifyUser(tx, *coHost.UserID, message)
	}
	channel, recipient, isReachable := s.Notify.ChooseRecipient(coHost.Phone, coHost.Email)
	if !isReachable {
		return nil
	}
	message.Channel, message.Recipient = channel, recipient
	return s.Notify.QueueHostMessage(tx, hostID, message)
}

// notifyUser queues message on every channel that the user has, so that losing one phone or mailbox hides nothing.
func (s *Service) notifyUser(tx *gorm.DB, userID uuid.UUID, message notify.Message) error {
	user, err := auth.GetUser(tx, userID)
	if err != nil {
		return err
	}
	recipients := map[notify.Channel]*string{notify.ChannelEmail: user.Email, notify.ChannelPush: user.PushToken}
	if user.Phone != nil && s.Notify.CheckSMSRecipient(*user.Phone) == nil {
		recipients[notify.ChannelSMS] = user.Phone
	}
	for channel, recipient := range recipients {
		if recipient == nil {
			continue
		}
		message.Channel, message.Recipient = channel, *recipient
		if err := s.Notify.QueueMessages(tx, message); err != nil {
			return err
		}
	}
	return nil
}

func addEventHeading(event events.Event, message notify.Message) notify.Message {
	message.EventID, message.Body = &event.ID, event.Title+": "+message.Body
	message.Layout = notify.EmailLayout{HeaderColor: string(event.ThemeColor)}
	return message
}
