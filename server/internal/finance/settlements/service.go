// Package settlements imports the settlements of Paystack and makes their payments available.
package settlements

import (
	"log/slog"

	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

// Service imports settlements.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Jobs     jobs.Queue
	Logger   *slog.Logger
	Paystack *paystack.Client
	Payments *payments.Service
	Wallet   *wallet.Service
}
