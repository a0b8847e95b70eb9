// Package shop sells an event's products, such as aso-ebi, for collection. An order creates no guest, pass or gift.
package shop

import (
	"log/slog"

	"gorm.io/gorm"

	"ariya/internal/attendance/checkins"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/orders"
)

// Service owns the shop's settings, its products, and the links of its orders.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Jobs      jobs.Queue
	PublicURL string
	Events    *events.Service
	Media     *media.Service
	Notify    *notify.Service
	Payments  *payments.Service
	Buyers    *buyers.Service
	Orders    *orders.Service
	Checkins  *checkins.Service
}
