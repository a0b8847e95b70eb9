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

	// Fulfillers has one entry for each payment kind.
	Fulfillers map[api.PaymentKind]Fulfiller //exhaustruct:optional
	// ReadGiftStyle returns the wording of an event's gifts. Its owner imports this package.
	ReadGiftStyle func(db *gorm.DB, event events.Event) (api.GiftStyle, error) //exhaustruct:optional
	// PurchaseFinders has an entry for each package that sells something.
	PurchaseFinders []PurchaseFinder //exhaustruct:optional
	// OriginCheckers has an entry for each payment kind that has an OriginPath.
	OriginCheckers map[api.PaymentKind]OriginChecker //exhaustruct:optional
	MatchTransfer  TransferMatcher                   //exhaustruct:optional
}
