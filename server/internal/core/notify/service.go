// Package notify sends SMS, email and push notifications, at once or through a durable queue.
package notify

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

// Channel is the medium of a Message.
type Channel string

// The channels.
const (
	ChannelSMS   Channel = "sms"
	ChannelEmail Channel = "email"
	ChannelPush  Channel = "push"
)

// Message is a notification for one recipient. A row exists only until its delivery ends.
type Message struct {
	ID      uuid.UUID
	Channel Channel
	// Recipient is a phone number, an email address or a push token.
	Recipient string
	// Kind names the purpose, such as "invitation".
	Kind string
	// ReferenceID is the row that the message is about, for its OutcomeHandler.
	ReferenceID *uuid.UUID
	// EventID is the event whose content the message quotes, for DeleteEventMessages.
	EventID *uuid.UUID
	// Subject is the email subject or the push title.
	Subject string
	// Body is the plain text on every channel.
	Body string
	// Layout adds branding and a button to the HTML part of an email.
	Layout EmailLayout `gorm:"serializer:json"`
	// QuotaHostID is set on a deferred SMS until it is counted against that host's daily limit.
	QuotaHostID  *uuid.UUID
	AttemptCount int
	DueAt        time.Time
}

// Senders holds the transports. SMS is nil when no gateway is configured.
type Senders struct {
	SMS    SmsSender
	Push   PushSender
	Mailer Mailer
}

// Service sends and queues messages.
type Service struct {
	DB                   *gorm.DB
	Clock                clock.Clock
	Logger               *slog.Logger
	Jobs                 jobs.Queue
	Senders              Senders
	SMSAllowedRegions    []string
	SMSDailyBudget       int
	SignInSMSDailyBudget int

	// OutcomeHandlers receive each delivery of their message kind. Such a message is attempted
	// once, because its owner shows the failure and offers the retry.
	OutcomeHandlers map[string]OutcomeHandler //exhaustruct:optional
}

// SendMessage delivers message now, without storing it.
func (s *Service) SendMessage(ctx context.Context, message Message) error {
	switch message.Channel {
	case ChannelSMS:
		if err := s.CheckSMSRecipient(message.Recipient); err != nil {
			return err
		}
		return s.Senders.SMS.Send(ctx, SMS{To: message.Recipient, Body: TransliterateToGSM(message.Body), Kind: message.Kind})
	case ChannelEmail:
		email, err := renderEmail(message)
		if err != nil {
			return err
		}
		return s.Senders.Mailer.Send(ctx, email)
	case ChannelPush:
		return s.Senders.Push.Send(ctx, message.Recipient, message.Subject, message.Body)
	default:
		return fmt.Errorf("unknown channel %q", message.Channel)
	}
}

// ChooseRecipient picks SMS when phone can receive one, and otherwise email.
// It returns false when neither is possible.
func (s *Service) ChooseRecipient(phone, email *string) (channel Channel, recipient string, ok bool) {
	if phone != nil && s.CheckSMSRecipient(*phone) == nil {
		return ChannelSMS, *phone, true
	}
	if email != nil {
		return ChannelEmail, *email, true
	}
	return "", "", false
}
