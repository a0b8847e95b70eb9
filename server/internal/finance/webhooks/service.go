// Package webhooks verifies the webhooks of Paystack and passes each to the package that it concerns.
package webhooks

import (
	"log/slog"

	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/clock"
)

// Service dispatches webhooks.
type Service struct {
	Clock                 clock.Clock
	Logger                *slog.Logger
	PaystackSecretKey     string
	PaystackWebhookSecret string
	Payments              *payments.Service
	Payouts               *payouts.Service
}
