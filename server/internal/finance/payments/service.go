// Package payments runs checkouts, confirms payments and refunds them.
package payments

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

const (
	// sweepBatchSize is also the number of concurrent calls that one sweep makes to Paystack.
	sweepBatchSize = 8
	// sweepLease hides a claimed row from other sweeps. It outlasts two calls to Paystack.
	sweepLease = 30 * time.Second
)

// Service runs checkouts, confirms payments and refunds them.
type Service struct {
	DB                 *gorm.DB
	Clock              clock.Clock
	Logger             *slog.Logger
	Jobs               jobs.Queue
	PublicURL          string
	PayerEmailDomain   string
	CheckoutsPerMinute int
	SweepInterval      time.Duration
	Paystack           *paystack.Client
	Events             *events.Service
	Notify             *notify.Service
	Wallet             *wallet.Service

	// Kinds has one entry for each payment kind.
	Kinds map[api.PaymentKind]Kind //exhaustruct:optional
	// ReadGiftStyle returns the wording of an event's gifts. Its owner imports this package.
	ReadGiftStyle func(db *gorm.DB, event events.Event) (api.GiftStyle, error) //exhaustruct:optional
	// PurchaseFinders describe orders and gifts. A later entry overrides an earlier one.
	PurchaseFinders []PurchaseFinder //exhaustruct:optional
	MatchTransfer   TransferMatcher  //exhaustruct:optional
}
