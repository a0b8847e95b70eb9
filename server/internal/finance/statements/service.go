// Package statements shows the wallet to its hosts and treasurers: the summary, the transactions and their export. It owns no table.
package statements

import (
	"log/slog"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/clock"
)

// Service reads wallets.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Events   *events.Service
	Payments *payments.Service
	Payouts  *payouts.Service
}
