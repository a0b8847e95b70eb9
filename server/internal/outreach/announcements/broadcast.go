package announcements

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

// broadcast collects the copies of one message, one for each phone number or email address.
type broadcast struct {
	service *Service
	event   events.Event
	kind    string
	// label introduces the event's title, as in "Cancelled: Ade’s 40th".
	label string
	body  string

	messages   []notify.Message
	recipients map[string]bool
}

func (s *Service) newBroadcast(event events.Event, kind, label, body string) *broadcast {
	return &broadcast{service: s, event: event, kind: kind, label: label, body: body, recipients: map[string]bool{}}
}

// addRecipient addresses guest on the first of channels that reaches them, and reports whether one does.
func (b *broadcast) addRecipient(guest guests.Guest, channels ...api.MessageChannel) bool {
	for _, channel := range channels {
		if b.service.Invitations.CheckReachable(guest, channel) != nil {
			continue
		}
		// Family members who share a contact get one copy.
		if message := b.buildMessage(guest, channel); !b.recipients[message.Recipient] {
			b.recipients[message.Recipient] = true
			message.EventID = &b.event.ID
			b.messages = append(b.messages, message)
		}
		return true
	}
	return false
}

// queueMessages queues the collected messages, and a push for the app's users among audience.
func (b *broadcast) queueMessages(tx *gorm.DB, audience []guests.Guest) error {
	if err := b.service.Notify.QueueMessages(tx, b.messages...); err != nil {
		return err
	}
	return b.service.Invitations.QueuePushes(tx, audience, notify.Message{Kind: b.kind, EventID: &b.event.ID, Subject: b.buildSubject(), Body: b.body})
}

func (b *broadcast) buildMessage(guest guests.Guest, channel api.MessageChannel) notify.Message {
	if channel == api.MessageChannelSms {
		return notify.Message{Channel: notify.ChannelSMS, Recipient: *guest.Phone, Kind: b.kind, Body: b.event.Title + ": " + b.body}
	}
	layout := b.service.Invitations.BuildEmailLayout(b.event, guest, b.label, b.body)
	return notify.Message{
		Channel: notify.ChannelEmail, Recipient: *guest.Email, Kind: b.kind,
		Subject: b.buildSubject(), Body: b.body + "\n\n" + layout.ButtonURL, Layout: layout,
	}
}

func (b *broadcast) buildSubject() string {
	return b.label + ": " + b.event.Title
}
