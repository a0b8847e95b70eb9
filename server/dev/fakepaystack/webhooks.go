package fakepaystack

import (
	"bytes"
	"crypto/hmac"
	"crypto/sha512"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
)

// Webhook is the body of one event.
type Webhook struct {
	Event string `json:"event"`
	Data  JSON   `json:"data"`
}

type webhookState struct {
	// signingSecret selects the timestamped signature.
	signingSecret string
	isHolding     bool
	held          []Webhook
}

// SetSigningSecret makes the fake sign with the timestamped scheme in place of the legacy one.
func (s *Server) SetSigningSecret(secret string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.webhooks.signingSecret = secret
}

// HoldWebhooks stores every later webhook in place of delivering it. A test then drops, delays,
// repeats or reorders them with TakeHeldWebhooks and DeliverWebhooks.
func (s *Server) HoldWebhooks() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.webhooks.isHolding = true
}

// TakeHeldWebhooks returns the stored webhooks, oldest first, and resumes delivery of new ones.
func (s *Server) TakeHeldWebhooks() []Webhook {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	held := s.webhooks.held
	s.webhooks.isHolding, s.webhooks.held = false, nil
	return held
}

// DeliverWebhooks signs and posts each webhook in turn. It returns an error unless all are answered with 200.
func (s *Server) DeliverWebhooks(webhooks ...Webhook) error {
	var failures []error
	for _, webhook := range webhooks {
		failures = append(failures, s.deliverWebhook(webhook))
	}
	return errors.Join(failures...)
}

// emitWebhook delivers an event and waits for the answer, unless webhooks are held.
// The caller must not hold the mutex.
func (s *Server) emitWebhook(event string, data JSON) error {
	webhook := Webhook{Event: event, Data: data}
	s.mutex.Lock()
	isHolding := s.webhooks.isHolding
	if isHolding {
		s.webhooks.held = append(s.webhooks.held, webhook)
	}
	s.mutex.Unlock()
	if isHolding {
		return nil
	}
	return s.deliverWebhook(webhook)
}

func (s *Server) deliverWebhook(webhook Webhook) error {
	body, err := json.Marshal(webhook)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(s.lifetime, http.MethodPost, s.options.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(s.SignWebhook(body))

	result, err := s.webhookClient.Do(request)
	if err != nil {
		return err
	}
	defer result.Body.Close()
	content, err := io.ReadAll(result.Body)
	if result.StatusCode != http.StatusOK {
		return fmt.Errorf("webhook %s returned status %d: %s", webhook.Event, result.StatusCode, content)
	}
	return err
}

// SignWebhook returns the signature header for body.
func (s *Server) SignWebhook(body []byte) (headerName, headerValue string) {
	s.mutex.Lock()
	signingSecret := s.webhooks.signingSecret
	s.mutex.Unlock()
	if signingSecret == "" {
		return "X-Paystack-Signature", computeMAC(s.options.SecretKey, body)
	}
	timestamp := s.options.Clock.Now().Unix()
	mac := computeMAC(signingSecret, fmt.Appendf(nil, "%d.%s", timestamp, body))
	return "Paystack-Signature", fmt.Sprintf("t=%d,v1=key1:%s", timestamp, mac)
}

func computeMAC(key string, content []byte) string {
	mac := hmac.New(sha512.New, []byte(key))
	mac.Write(content)
	return hex.EncodeToString(mac.Sum(nil))
}
