// Package handover passes an event and its wallet to a new host, through an offer that they accept.
package handover

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/clock"
)

// Service makes, ends and accepts offers.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Auth    *auth.Service
	Events  *events.Service
	Notify  *notify.Service
	Payouts *payouts.Service
}
