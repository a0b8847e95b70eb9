package guests

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/text"
)

// notifyApproval queues a push and an SMS or email.
func (s *Service) notifyApproval(tx *gorm.DB, event events.Event, guest Guest) error {
	message := s.buildApprovalMessage(event, guest)
	if err := s.queuePush(tx, guest, message); err != nil {
		return err
	}
	channel, recipient, isReachable := s.Notify.ChooseRecipient(guest.Phone, guest.Email)
	if !isReachable {
		return nil
	}
	message.Channel, message.Recipient = channel, recipient
	return s.Notify.QueueHostMessage(tx, event.HostID, message)
}

func (s *Service) buildApprovalMessage(event events.Event, guest Guest) notify.Message {
	layout := notify.EmailLayout{
		HeaderColor: string(event.ThemeColor), Kicker: "Request approved", Heading: event.Title,
		Subheading: clock.FormatDateTime(event.StartAt), ButtonURL: s.BuildInviteURL(guest),
		Text: "You can now get your ticket.", ButtonLabel: "Get your ticket",
	}
	if guest.HasPass() {
		layout.Text, layout.ButtonLabel = "Your pass is ready.", "View your pass"
		layout.PassCode = BuildPassCode(event.Secret, guest.ID)
	}
	subject := "You’re approved for " + event.Title
	return notify.Message{Kind: "approval", EventID: &event.ID, Subject: subject, Body: subject + ". " + layout.Text + " " + layout.ButtonURL, Layout: layout}
}

func (s *Service) queuePush(tx *gorm.DB, guest Guest, message notify.Message) error {
	user, _, err := auth.FindUserByContact(tx, contact.Contact{Phone: text.FromOptional(guest.Phone), Email: text.FromOptional(guest.Email)})
	if err != nil {
		return err
	}
	if user.PushToken == nil {
		return nil
	}
	return s.Notify.QueueMessages(tx, notify.Message{
		Channel: notify.ChannelPush, Recipient: *user.PushToken, Kind: message.Kind, EventID: message.EventID,
		Subject: message.Subject, Body: message.Layout.Text,
	})
}
