package payments

import (
	"context"

	"ariya/internal/api"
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
		return s.confirmPayment(ctx, *event.SucceededCharge)
	case event.FailedCharge != nil:
		// The payload of this event is undocumented, so it only prompts a verification.
		s.attemptVerification(ctx, event.FailedCharge.Reference)
	case event.Refund != nil:
		return s.handleRefundEvent(ctx, *event.Refund)
	case event.Dispute != nil:
		return s.handleDisputeEvent(ctx, *event.Dispute)
	case event.Transfer != nil:
		return s.wallet.HandleTransferEvent(ctx, event.Transfer.Reference, event.Transfer.Status)
	}
	return nil
}

// hasValidSignature ignores the legacy header once a signing secret is set, because that header never expires.
func (s *Service) hasValidSignature(webhook Webhook) bool {
	if secret := s.Config.PaystackWebhookSecret; secret != "" {
		return paystack.VerifyTimestampedSignature(secret, webhook.TimestampedSignature, webhook.Body, s.Clock.Now())
	}
	return paystack.VerifyLegacySignature(s.Config.PaystackSecretKey, webhook.LegacySignature, webhook.Body)
}

func (s *Service) handleRefundEvent(ctx context.Context, event paystack.RefundEvent) error {
	payment, isPaid, err := s.findPaidPayment(ctx, event.TransactionReference)
	if err != nil || !isPaid {
		return err
	}
	// The event cannot tell two refunds of equal amount apart, so it is used only while the list is empty.
	reports, err := s.paystack.ListRefunds(ctx, payment.ProviderID)
	if err != nil {
		return apperror.ProviderFailed("The refunds of the transaction could not be listed.", err)
	}
	if len(reports) == 0 {
		reports = []paystack.Refund{event.Refund}
	}
	return s.applyRefundReports(ctx, payment, reports)
}

func (s *Service) handleDisputeEvent(ctx context.Context, report paystack.Dispute) error {
	payment, isPaid, err := s.findPaidPayment(ctx, report.Transaction.Reference)
	if err != nil || !isPaid {
		return err
	}
	return s.applyDisputeReport(ctx, payment, report)
}

// findPaidPayment first confirms a payment whose refund or dispute event has overtaken its success event.
func (s *Service) findPaidPayment(ctx context.Context, reference string) (payment Payment, isPaid bool, err error) {
	db := s.DB.WithContext(ctx)
	payment, isFound, err := findByReference(db, reference)
	if err != nil || !isFound || payment.Status == api.PaymentStatusSucceeded {
		return payment, isFound, err
	}
	charge, err := s.paystack.VerifyTransaction(ctx, reference)
	if err != nil {
		return Payment{}, false, apperror.ProviderFailed("The transaction could not be verified.", err)
	}
	if err := s.confirmPayment(ctx, charge); err != nil {
		return Payment{}, false, err
	}
	payment, err = s.GetPayment(db, payment.ID)
	return payment, payment.Status == api.PaymentStatusSucceeded, err
}
