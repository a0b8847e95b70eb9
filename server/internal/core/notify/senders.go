package notify

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/platform/config"
)

// sendTimeout is below the time that a shutdown waits for running jobs.
const sendTimeout = 8 * time.Second

// ErrRejected marks a sender's failure that another attempt would repeat. Any other failure is temporary.
var ErrRejected = errors.New("the message was rejected")

// rejectionStatuses concern one SMS. The gateway's other 4xx statuses concern our token, credit, URL or rate.
var rejectionStatuses = []int{http.StatusBadRequest, http.StatusGone, http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}

// SMS is one text message. Kind lets a gateway route sign-in codes apart from bulk traffic.
type SMS struct {
	// ID is the same on every attempt, so that the gateway can drop a repeat.
	ID   uuid.UUID `json:"id"`
	To   string    `json:"to"`
	Body string    `json:"body"`
	Kind Kind      `json:"kind"`
}

// SmsSender delivers text messages.
type SmsSender interface {
	Send(ctx context.Context, sms SMS) error
}

// PushSender delivers push notifications.
type PushSender interface {
	Send(ctx context.Context, token, title, body string) error
}

// NewSmsSender returns the sender that posts to the operator's gateway, or nil when none is configured.
func NewSmsSender(cfg config.Config) SmsSender {
	if cfg.SMSGatewayURL == "" {
		return nil
	}
	return smsGateway{url: cfg.SMSGatewayURL, token: cfg.SMSGatewayToken}
}

type smsGateway struct {
	url   string
	token string
}

// Send posts sms as JSON. Any 2xx status means sent.
func (g smsGateway) Send(ctx context.Context, sms SMS) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	body, err := json.Marshal(sms)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.url, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if g.token != "" {
		request.Header.Set("Authorization", "Bearer "+g.token)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// The wrapping url.Error is dropped because the gateway URL can hold a credential.
		return fmt.Errorf("post to SMS_GATEWAY_URL: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if slices.Contains(rejectionStatuses, response.StatusCode) {
		return fmt.Errorf("%w: SMS gateway returned status %d", ErrRejected, response.StatusCode)
	}
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("SMS gateway returned status %d", response.StatusCode)
	}
	return nil
}

// UnconfiguredPushSender is the PushSender of a deployment without a push vendor.
type UnconfiguredPushSender struct{}

// Send reports that no vendor is configured.
func (UnconfiguredPushSender) Send(context.Context, string, string, string) error {
	return errors.New("no push vendor is configured")
}
