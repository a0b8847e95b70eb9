package notify

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// Channel is the medium of a Message.
type Channel string

// The channels.
const (
	ChannelSMS   Channel = "sms"
	ChannelEmail Channel = "email"
	ChannelPush  Channel = "push"
)

// Content is what a message says on each channel.
type Content struct {
	// Subject is the email subject and the push title.
	Subject string
	// Body is the text part of an email, and the default of SMSBody.
	Body    string
	SMSBody string `gorm:"column:sms_body"`
	// Layout adds branding and a button to the HTML part of an email.
	Layout EmailLayout `gorm:"serializer:json"`
	// PushBody, if set, is also pushed to a recipient who has the app.
	PushBody string `gorm:"-"`
}

func (c Content) buildSMSText() string {
	return TransliterateToGSM(cmp.Or(c.SMSBody, c.Body))
}

// Outcome is the state of a Message.
type Outcome struct {
	Status api.MessageStatus
	// Cause tells the host why the message was not sent.
	Cause string
}

// Message is one recipient's copy on one channel. It keeps its Content only while that can still be sent.
type Message struct {
	Content
	Outcome
	ID uuid.UUID
	// DeliveryID is the id that the gateway receives. Guests who share a contact share one delivery.
	DeliveryID uuid.UUID
	Kind       Kind
	Route      Route
	// Channel is empty for an unreachable recipient.
	Channel Channel
	// Recipient is a phone number, an email address or a push token.
	Recipient string
	EventID   *uuid.UUID
	BatchID   *uuid.UUID
	GuestID   *uuid.UUID
	// ReferenceID is the payment or the user whose erasure covers the message, whatever its Recipient.
	ReferenceID *uuid.UUID
	IsBulk      bool
	// QuotaHostID is set on a deferred SMS until it is counted against that host's daily limit.
	QuotaHostID  *uuid.UUID
	AttemptCount int
	// DueAt is set on one queued message of each delivery.
	DueAt         *time.Time
	FirstFailedAt *time.Time
	StaleAt       *time.Time
	CreatedAt     time.Time
}

// CauseExpired is the cause of a message that was not sent by its StaleAt.
const CauseExpired = "It was out of date before it could be sent."

// HasExpired reports whether StaleAt has passed.
func (m Message) HasExpired(now time.Time) bool {
	return m.StaleAt != nil && !now.Before(*m.StaleAt)
}

// WithContent returns the message with content in the form that its channel sends. The unsubscribe link stays.
func (m Message) WithContent(content Content) Message {
	content.Layout.UnsubscribeURL = m.Layout.UnsubscribeURL
	if m.Channel == ChannelPush {
		content.Body = content.PushBody
	}
	m.Content = content
	return m
}

// DescribeOutcome tells the host why the message was not sent, or why it is late.
func (m Message) DescribeOutcome() string {
	switch {
	case m.Status != api.MessageStatusQueued:
		return m.Cause
	case m.QuotaHostID != nil:
		return "Today’s SMS limit is used up. It waits for the next day."
	case m.FirstFailedAt != nil:
		return "It hasn’t gone through yet. We’ll keep trying for a day."
	default:
		return ""
	}
}
