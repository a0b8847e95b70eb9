// Package orders reserves, sells and refunds the stock of every kind of purchase.
// The package of a kind adds only what an order delivers.
//
// A placed order changes only under payments.LockRefunds of its event, and is read after that lock is taken.
package orders

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
)

// Service owns orders, their lines, their payments and their reservations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Jobs     jobs.Queue
	Auth     *auth.Service
	Payments *payments.Service
}
