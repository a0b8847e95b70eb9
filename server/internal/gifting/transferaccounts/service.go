// Package transferaccounts gives an event a bank account number, and turns the transfers to it into gifts.
package transferaccounts

import (
	"log/slog"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/paystack"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

// Service owns the events' accounts.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Jobs   jobs.Queue
	// BankSlug is the preferred_bank of new accounts. None is offered while it is empty.
	BankSlug         string
	PayerEmailDomain string
	Paystack         *paystack.Client
	Events           *events.Service
	Payments         *payments.Service
	Gifts            *gifts.Service
	Sprays           *sprays.Service
}
