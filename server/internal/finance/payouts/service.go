// Package payouts owns bank accounts and the transfers to them.
package payouts

import (
	"log/slog"
	"sync/atomic"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

// Service verifies bank accounts and sends payouts.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Jobs     jobs.Queue
	Paystack *paystack.Client
	Auth     *auth.Service
	Events   *events.Service
	Notify   *notify.Service
	Wallet   *wallet.Service
	// SumCancellationDebit returns the net of the orders that cancelling an event refunds. Their owner is above this package.
	SumCancellationDebit func(db *gorm.DB, eventID uuid.UUID) (int64, error)

	cachedBanks atomic.Pointer[bankList]
}
