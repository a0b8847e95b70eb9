package webhooks

import (
	"context"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
)

var errInvalidSignature = &apperror.Error{
	Kind: apperror.KindUnauthenticated, Code: "invalid_signature", Message: "The signature does not match the body.",
}

// Webhook is an unverified request from Paystack.
type Webhook struct {
	Body                 []byte
	LegacySignature      string
	TimestampedSignature string
}

// HandleWebhook returns nil only once the event's effects are committed. After an error, Paystack sends it again.
func (s *Service) HandleWebhook(ctx context.Context, webhook Webhook) error {
	if !s.hasValidSignature(webhook) {
		return errInvalidSignature
	}
	event, err := paystack.ParseEvent(webhook.Body)
	switch {
	case err != nil:
		s.Logger.Error("signed webhook is unreadable", "error", err)
		return apperror.Invalid("The body is not a Paystack event.")
	case event.SucceededCharge != nil:
		return s.Payments.HandleChargeEvent(ctx, *event.SucceededCharge)
	case event.FailedCharge != nil:
		// The payload of this event is undocumented, so it only prompts a verification.
		s.Payments.AttemptVerification(ctx, event.FailedCharge.Reference)
	case event.RejectedTransfer != nil:
		return s.Payments.HandleRejectedTransfer(ctx, *event.RejectedTransfer)
	case event.Refund != nil:
		return s.Payments.HandleRefundEvent(ctx, *event.Refund)
	case event.Dispute != nil:
		return s.Payments.HandleDisputeEvent(ctx, *event.Dispute)
	case event.Transfer != nil:
		return s.Payouts.HandleTransferEvent(ctx, event.Transfer.Reference, event.Transfer.Status)
	}
	return nil
}

// hasValidSignature ignores the legacy header once a signing secret is set, because that header never expires.
func (s *Service) hasValidSignature(webhook Webhook) bool {
	if secret := s.PaystackWebhookSecret; secret != "" {
		return paystack.VerifyTimestampedSignature(secret, webhook.TimestampedSignature, webhook.Body, s.Clock.Now())
	}
	return paystack.VerifyLegacySignature(s.PaystackSecretKey, webhook.LegacySignature, webhook.Body)
}
