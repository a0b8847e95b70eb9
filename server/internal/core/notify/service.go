// Package notify sends SMS, email and push notifications, and keeps the outcome of each.
package notify

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/jobs"
)

// Senders holds the transports. SMS is nil when no gateway is configured.
type Senders struct {
	SMS    SmsSender
	Push   PushSender
	Mailer *Mailer
}

// PushTokenFinder returns the push tokens of the users who have verified one of contacts, by that contact.
type PushTokenFinder func(db *gorm.DB, contacts []string) (map[string]string, error)

// StaleCauseFinder returns why a message must no longer be sent, or the empty string.
type StaleCauseFinder func(db *gorm.DB, message Message) (string, error)

// MessageRefresher is a StaleCauseFinder that also returns the message with the content that it would have now.
type MessageRefresher func(db *gorm.DB, message Message) (current Message, staleCause string, err error)

// OutcomeHandler runs in the transaction that ends a message to a guest, before the outcome is stored.
type OutcomeHandler func(tx *gorm.DB, message Message, outcome Outcome) error

// Service sends messages.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Jobs    jobs.Queue
	Senders Senders
	// ShutdownSignal is closed when no further delivery may start.
	ShutdownSignal    <-chan struct{}
	PublicURL         string
	AuthSecret        string
	SMSAllowedRegions []string
	SMSDailyBudget    int
	FindPushTokens    PushTokenFinder

	// RefreshMessage precedes each attempt of a message to a guest, unless StaleCauseFinders has its kind.
	RefreshMessage    MessageRefresher          //exhaustruct:optional
	StaleCauseFinders map[Kind]StaleCauseFinder //exhaustruct:optional
	OutcomeHandlers   map[Kind]OutcomeHandler   //exhaustruct:optional
}

// DeliverCode sends a sign-in code now. It bypasses SendMessages, which would store the code in clear text.
func (s *Service) DeliverCode(ctx context.Context, destination contact.Contact, content Content) error {
	message := Message{DeliveryID: uuid.New(), Kind: KindSignInCode, Channel: ChannelEmail, Recipient: destination.String(), Content: content}
	if destination.Phone != "" {
		message.Channel = ChannelSMS
	}
	return s.transmitMessage(ctx, message)
}

func (s *Service) transmitMessage(ctx context.Context, message Message) error {
	switch message.Channel {
	case ChannelSMS:
		if err := s.CheckSMSRecipient(message.Recipient); err != nil {
			return err
		}
		return s.Senders.SMS.Send(ctx, SMS{ID: message.DeliveryID, To: message.Recipient, Body: message.buildSMSText(), Kind: message.Kind})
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
