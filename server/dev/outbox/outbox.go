// Package outbox records the SMS, emails and pushes that the server sends in development and tests.
package outbox

import (
	"context"
	"errors"
	"net"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"ariya/internal/core/notify"
)

var (
	codePattern = regexp.MustCompile(`^(\d{6}) is your Ariya code`)
	linkPattern = regexp.MustCompile(`https?://\S+`)

	errRefusedRecipient = errors.New("the outbox is set to refuse this recipient")
	errUnavailable      = errors.New("the outbox is set to be unavailable for this recipient")
)

// Message is one recorded delivery.
type Message struct {
	Channel   notify.Channel `json:"channel"`
	Recipient string         `json:"recipient"`
	Subject   string         `json:"subject"`
	Body      string         `json:"body"`
	HTML      string         `json:"html"`
	InlinePNG []byte         `json:"inlinePng"`
	// ID is the id of an SMS, or the Message-ID of an email.
	ID string `json:"id"`
	// UnsubscribeURL is set on an email with both headers of RFC 8058.
	UnsubscribeURL string `json:"unsubscribeUrl"`
	// HELOName is the name with which an email's connection opened.
	HELOName string `json:"-"`
	// Code and Links are extracted from Body.
	Code   string    `json:"code"`
	Links  []string  `json:"links"`
	SentAt time.Time `json:"sentAt"`
}

// Outbox holds the recorded messages. Its zero value is ready to use.
type Outbox struct {
	mutex                 sync.Mutex
	messages              []Message
	refusedRecipients     []string
	unavailableRecipients []string
	failedAttempts        []Message
	smtpConnections       []net.Conn
	unblockSignal         <-chan struct{}
	blockedCount          atomic.Int64
}

// ListMessages returns the messages to recipient, newest first. An empty recipient matches all.
func (o *Outbox) ListMessages(recipient string) []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(o.messages) {
		if recipient == "" || message.Recipient == recipient {
			matches = append(matches, message)
		}
	}
	return matches
}

// FindCode returns the newest sign-in code sent to recipient, or the empty string.
func (o *Outbox) FindCode(recipient string) string {
	for _, message := range o.ListMessages(recipient) {
		if message.Code != "" {
			return message.Code
		}
	}
	return ""
}

// SetRefusedRecipients makes every delivery to the given recipients fail permanently. Call it with none to reset.
func (o *Outbox) SetRefusedRecipients(recipients ...string) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.refusedRecipients = recipients
}

// addRefusedRecipients keeps the other refused recipients, for tests that share a server.
func (o *Outbox) addRefusedRecipients(recipients ...string) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.refusedRecipients = append(o.refusedRecipients, recipients...)
}

// SetUnavailableRecipients is SetRefusedRecipients for a temporary failure.
func (o *Outbox) SetUnavailableRecipients(recipients ...string) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.unavailableRecipients = recipients
}

// ListFailedAttempts returns the deliveries that failed temporarily, oldest first.
func (o *Outbox) ListFailedAttempts() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.failedAttempts)
}

// Send implements notify.PushSender.
func (o *Outbox) Send(_ context.Context, token, title, body string) error {
	return o.recordMessage(Message{Channel: notify.ChannelPush, Recipient: token, Subject: title, Body: body})
}

func (o *Outbox) recordMessage(message Message) error {
	o.waitUntilUnblocked()
	message.SentAt = time.Now()
	message.Links = linkPattern.FindAllString(message.Body, -1)
	if match := codePattern.FindStringSubmatch(message.Body); match != nil {
		message.Code = match[1]
	}

	o.mutex.Lock()
	defer o.mutex.Unlock()
	if slices.Contains(o.refusedRecipients, message.Recipient) {
		return errRefusedRecipient
	}
	if slices.Contains(o.unavailableRecipients, message.Recipient) {
		o.failedAttempts = append(o.failedAttempts, message)
		return errUnavailable
	}
	o.messages = append(o.messages, message)
	return nil
}

// Clear deletes the recorded messages.
func (o *Outbox) Clear() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = nil
}
