// Package giftbook lists, sums and exports every gift of an event, and records those that were given directly.
package giftbook

import (
	"log/slog"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
)

// Service owns no table. Package gifts writes the rows that it records.
type Service struct {
	DB          *gorm.DB
	Logger      *slog.Logger
	Events      *events.Service
	Gifts       *gifts.Service
	ApplyPledge PledgeHook
}

// PledgeHook checks the PledgeID of a gift that is about to be recorded, and can set its giver and its FundID.
type PledgeHook func(tx *gorm.DB, gift *gifts.Gift) error
